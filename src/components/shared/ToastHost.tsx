import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useToastStore, type ToastOptions } from '../../store/toasts';
import {
  BOTTOM_BAR_HEIGHT,
  radii,
  spacing,
  ThemeProvider,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { getStatusIcon } from './statusIcons';

function ToastCard({ message, tone = 'success' }: ToastOptions): ReactElement {
  const { colors, shadows } = useTheme();
  const Icon = getStatusIcon(tone);
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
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
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where screen readers would reach it.
  themed: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

/** Renders `showToast` messages above the bottom bar and the keyboard, in the opposite theme so that they stand out from cards. */
export function ToastHost(): ReactElement {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const clearance = useToastStore(({ constraints }) =>
    Math.max(
      BOTTOM_BAR_HEIGHT,
      ...constraints.map(constraint => constraint.clearance ?? 0),
    ),
  );
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={styles.host}
    >
      {/* The library reads `bottomOffset` once per toast, and the clearance can change under one. */}
      <View style={[styles.area, { marginBottom: insets.bottom + clearance }]}>
        <ThemeProvider preference={isDark ? 'light' : 'dark'}>
          <Toast
            config={TOAST_CONFIG}
            type="themed"
            position="bottom"
            bottomOffset={spacing.sm}
          />
        </ThemeProvider>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
  },
  area: { flex: 1, pointerEvents: 'box-none' },
  card: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.floating,
  },
  message: { flexShrink: 1, minWidth: 0, marginVertical: spacing.md },
});
