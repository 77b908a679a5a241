import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../theme';
import { AppText } from '../shared';

interface ShowMoreButtonProps {
  label: string;
  onPress(): void;
}

export function ShowMoreButton({
  label,
  onPress,
}: ShowMoreButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <AppText variant="captionStrong" tone="primary">
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
