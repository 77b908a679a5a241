import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, useTheme } from '../../../theme';
import { AppText } from '../AppText';
import { Backdrop } from '../Backdrop';

const FADE_DURATION_MS = 120;

interface DialogFrameProps {
  title: string;
  message?: string;
  actions: ReactNode;
  onBackdropPress?: () => void;
  children?: ReactNode;
}

export function DialogFrame({
  title,
  message,
  actions,
  onBackdropPress,
  children,
}: DialogFrameProps): ReactElement {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })),
    [opacity],
  );

  return (
    <Animated.View style={[styles.fill, fadeStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Backdrop onPress={onBackdropPress} />
        <View
          style={[
            styles.positioner,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            style={[
              styles.dialog,
              {
                backgroundColor: colors.surface,
                borderColor: colors.border,
                boxShadow: shadows.floating,
              },
            ]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              <AppText role="heading" aria-live="polite" variant="title">
                {title}
              </AppText>
              {message ? <AppText tone="muted">{message}</AppText> : null}
              {children}
            </ScrollView>
            {actions}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  positioner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    gap: 20,
    padding: 20,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  body: { gap: spacing.sm },
});
