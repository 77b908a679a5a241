import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getTint, radii, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FirstLineIcon } from './FirstLineIcon';
import { getStatusIcon } from './statusIcons';

interface BannerProps {
  tone: Tone;
  title?: string;
  text: string;
  /** Defaults to the tone's status icon. */
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  title,
  text,
  icon = getStatusIcon(tone),
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[tone];
  const { backgroundColor, borderColor } = getTint(color);
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors.surface, borderColor },
        style,
      ]}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.message}
      >
        <FirstLineIcon icon={icon} size={18} color={color} textVariant="body" />
        <View style={styles.text}>
          {title ? <AppText variant="button">{title}</AppText> : null}
          <AppText>{text}</AppText>
        </View>
      </View>
      {action && (
        <Button {...action} variant="text" tone={tone} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  message: { flexDirection: 'row', gap: 10, padding: spacing.md },
  text: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
    marginRight: spacing.xs,
  },
});
