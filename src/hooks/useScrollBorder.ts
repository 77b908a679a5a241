import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useTheme } from '../theme';

interface ScrollBorder {
  borderStyle: { borderTopWidth: number; borderColor: string };
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** A top border that is visible while content is scrolled under whatever is above it. */
export function useScrollBorder(): ScrollBorder {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    borderStyle: {
      borderTopWidth: 1,
      borderColor: isScrolled ? colors.border : 'transparent',
    },
    handleScroll: ({ nativeEvent }) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}
