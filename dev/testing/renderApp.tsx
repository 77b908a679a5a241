import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { App } from '../../src/app/App';
import { ServicesContext } from '../../src/hooks/useServices';
import { TestProviders } from './renderInShell';
import { startApp, type TestApp } from './testApp';

const Stack = createNativeStackNavigator();

/** Renders the whole app on its first screen. Pass `app` to prepare data first. */
export async function renderApp(app?: TestApp): Promise<TestApp> {
  const services = app ?? (await startApp());
  render(<App services={services} />);
  await act(() => services.start());
  return services;
}

/** Renders `element` as the only screen, inside every provider. Pass `app` to prepare data first. */
export async function renderInApp(
  element: ReactElement,
  app?: TestApp,
): Promise<TestApp> {
  const services = app ?? (await startApp());

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <TestProviders>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </TestProviders>
      </ServicesContext>
    );
  }

  render(element, { wrapper: Providers });
  // Applies the updates from loads that the element started on mount.
  await act(async () => {});
  return services;
}
