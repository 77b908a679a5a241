import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface ChipRowProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  /** Scrolls on one line, to the edges of a parent with 16 dp of padding, instead of wrapping. */
  isScrollable?: boolean;
  /** Receives the scroll view of a scrollable row. */
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ChipRow({
  isScrollable = false,
  scrollRef,
  ...viewProps
}: ChipRowProps): ReactElement {
  if (!isScrollable) {
    return <View {...viewProps} style={[styles.row, styles.wrapping]} />;
  }
  return (
    <ScrollView
      {...viewProps}
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});
