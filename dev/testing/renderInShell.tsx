import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { AppProviders } from '../../src/app/AppProviders';
import { ThemedNavigationContainer } from '../../src/app/navigation/ThemedNavigationContainer';

export function TestProviders({ children }: { children: ReactNode }) {
  return (
    <AppProviders themePreference="light">
      <ThemedNavigationContainer>{children}</ThemedNavigationContainer>
    </AppProviders>
  );
}

/** Renders `element` with the theme and the sheet, dialog and toast hosts. */
export function renderInShell(element: ReactElement) {
  return render(element, { wrapper: TestProviders });
}

export function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
