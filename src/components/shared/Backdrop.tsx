import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';

/** Dims the content behind a sheet or dialog. Screen readers use the close button or back instead. */
export function Backdrop({ onPress }: { onPress?: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      testID="backdrop"
      onPress={() => onPress?.()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
