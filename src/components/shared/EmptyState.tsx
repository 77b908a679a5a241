import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of the icon badge. */
  illustration?: ReactNode;
  action?: Omit<ButtonProps, 'style'>;
  style?: StyleProp<ViewStyle>;
}

/** Centers itself in the free space of its parent. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  action,
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      {icon ? <IconBadge icon={icon} tone={tone} size={64} /> : illustration}
      <View style={styles.text}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        {message ? (
          <AppText tone="muted" style={styles.centered}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  text: { maxWidth: 320, gap: 6 },
  centered: { textAlign: 'center' },
  action: { marginTop: spacing.xs, paddingHorizontal: 20 },
});
