import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';

interface CardProps extends ViewProps {
  /** `inset` is the recessed fill for a card on a sheet or inside another card. */
  variant?: 'surface' | 'inset';
  /** Makes the whole card one button, which must not contain other controls. */
  onPress?: () => void;
}

export function Card({
  variant = 'surface',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    {
      backgroundColor: variant === 'inset' ? colors.input : colors.surface,
      borderColor: colors.border,
    },
    style,
  ];
  if (!onPress) {
    return <View {...viewProps} style={cardStyle} />;
  }
  return (
    <Pressable
      role="button"
      {...viewProps}
      onPress={() => onPress()}
      style={({ pressed }) => [
        cardStyle,
        pressed && { backgroundColor: colors.pressed },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
