import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, radii, useTheme, type Tone } from '../../theme';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  /** Diameter in dp: 32 on the canvas, 36 in rows, 40 on cards. */
  size?: number;
}

export function IconBadge({
  icon: Icon,
  tone = 'primary',
  size = 36,
}: IconBadgeProps): ReactElement {
  const color = useTheme().colors[tone];
  return (
    <View
      aria-hidden
      style={[styles.badge, getTint(color), { width: size, height: size }]}
    >
      <Icon size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
