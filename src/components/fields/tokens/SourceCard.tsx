import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE, type Tone } from '../../../theme';
import { AppText, Card, Divider, IconBadge } from '../../shared';

interface SourceCardProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  tone: Tone;
  action?: ReactNode;
  children: ReactNode;
}

/** One source in the token picker, above its values. */
export function SourceCard({
  title,
  subtitle,
  icon,
  tone,
  action,
  children,
}: SourceCardProps): ReactElement {
  return (
    <Card variant="inset" role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} size={32} />
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        </View>
        {action}
      </View>
      {children ? (
        <>
          <Divider />
          <View style={styles.values}>{children}</View>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: {
    minHeight: TOUCH_TARGET_SIZE + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
  values: { paddingLeft: spacing.md },
});
