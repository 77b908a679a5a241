import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DialogHost } from '../components/shared/dialog/DialogHost';
import { ToastHost } from '../components/shared/ToastHost';
import { ThemeProvider, useTheme, type ThemePreference } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';

interface AppProvidersProps {
  themePreference: ThemePreference;
  children: ReactNode;
}

export function AppProviders({
  themePreference,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider preference={themePreference}>
            <ThemedRoot>{children}</ThemedRoot>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <DialogHost>
        <ErrorBoundary>{children}</ErrorBoundary>
      </DialogHost>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
