import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { getTint, radii, useTheme } from '../../theme';
import {
  CARD_HEIGHT,
  CARD_WIDTH,
  type Rect,
} from '../../workflow/layout/cardLayout';

/** Tints the card at `rect` without rendering it: a pressed card, or a connection's target. */
export function CardHighlight({
  rect,
}: {
  rect: DerivedValue<Rect | null>;
}): ReactElement {
  const { colors } = useTheme();
  const frameStyle = useAnimatedStyle(() => {
    const card = rect.get();
    return {
      opacity: card ? 1 : 0,
      width: card?.width ?? CARD_WIDTH,
      transform: [{ translateX: card?.x ?? 0 }, { translateY: card?.y ?? 0 }],
    };
  });
  return (
    <Animated.View
      style={[styles.highlight, getTint(colors.primary), frameStyle]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    height: CARD_HEIGHT,
    borderRadius: radii.card,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
