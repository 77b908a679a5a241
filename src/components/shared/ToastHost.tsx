import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import type { ToastOptions } from '../../store/toasts';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { getStatusIcon } from './statusIcons';

function ToastCard({
  message,
  tone = 'success',
  action,
}: ToastOptions): ReactElement {
  const { colors, shadows } = useTheme();
  const Icon = getStatusIcon(tone);
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: colors[tone],
          boxShadow: shadows.floating,
        },
      ]}
    >
      <View>
        <Icon size={20} color={colors[tone]} />
      </View>
      <AppText
        role="alert"
        aria-live="polite"
        variant="bodyStrong"
        numberOfLines={4}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          label={action.label}
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where screen readers would reach it.
  themed: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

/** Renders `showToast` messages below the screen header, clear of its buttons and of the keyboard. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} type="themed" topOffset={insets.top + 72} />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.floating,
    borderWidth: 1,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { marginRight: -spacing.md },
});
