import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** Omit for a heading between the items of a FlashList. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({
  title,
  children,
  style,
}: SectionProps): ReactElement {
  return (
    <View style={style}>
      <AppText role="heading" variant="caps" tone="muted" style={styles.title}>
        {title}
      </AppText>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  content: { gap: spacing.sm },
});
