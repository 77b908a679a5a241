import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { navigationRef } from './navigationRef';

/** The screens, and their reactions to events from outside the app. */
export function StartedApp(): ReactNode {
  const { platform, permissions, triggers } = useServices();
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  useEffect(() => {
    // The services may have started long before this subscription, as in a headless task.
    void permissions.load();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void permissions.load();
        triggers.refreshTriggers();
      }
    });
    return () => subscription.remove();
  }, [permissions, triggers]);

  useEffect(() => {
    if (isNavigationReady) {
      return platform.notificationPoster.subscribeToPresses(runId =>
        navigationRef.navigate('Run', { runId }),
      );
    }
  }, [isNavigationReady, platform]);

  return (
    <ThemedNavigationContainer
      ref={navigationRef}
      onReady={() => setIsNavigationReady(true)}
    >
      <RootNavigator />
    </ThemedNavigationContainer>
  );
}
