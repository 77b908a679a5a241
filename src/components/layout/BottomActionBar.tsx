import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import { ButtonRow } from '../shared/ButtonRow';

/** Equal-width buttons as the last child of a stack `Screen`. The bar rises with the keyboard. */
export function BottomActionBar({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.bar,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
    >
      <ButtonRow>{children}</ButtonRow>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
