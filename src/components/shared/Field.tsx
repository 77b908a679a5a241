import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { FirstLineIcon } from './FirstLineIcon';

export interface FieldLayoutProps {
  label?: string;
  hint?: string;
  /** Replaces the hint while set. */
  error?: string | null;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above any control, and a hint or an inline error below it. */
export function Field({
  label,
  hint,
  error,
  children,
  style,
}: FieldLayoutProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="captionStrong" tone="muted">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <FirstLineIcon
            icon={CircleAlert}
            size={14}
            color={colors.error}
            textVariant="caption"
          />
          <AppText variant="caption" tone="error" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1, minWidth: 0 },
});
