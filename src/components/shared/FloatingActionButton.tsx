import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToastConstraint } from '../../hooks/useToastConstraint';
import { BOTTOM_BAR_HEIGHT, radii, spacing, useTheme } from '../../theme';
import { Button, type ButtonProps } from './Button';

const BUTTON_HEIGHT = 52;

/** Bottom padding that lets a list's last item scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE =
  BUTTON_HEIGHT + spacing.xl + spacing.lg;

/** A tab screen's main action, pinned to the bottom right of its parent. */
export function FloatingActionButton(
  props: Omit<ButtonProps, 'variant' | 'tone' | 'style'>,
): ReactElement {
  const { colors, shadows } = useTheme();
  useToastConstraint({
    clearance: BOTTOM_BAR_HEIGHT + spacing.lg + BUTTON_HEIGHT,
  });
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.background, boxShadow: shadows.primary },
      ]}
    >
      <Button {...props} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xl,
    borderRadius: radii.floating,
  },
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingRight: 20,
    borderRadius: radii.floating,
  },
});
