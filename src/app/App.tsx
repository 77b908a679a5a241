import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Screen } from '../components/layout';
import { ErrorState, LoadingState } from '../components/shared';
import { ServicesContext } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { AppServices } from '../services/appServices';
import { AppProviders } from './AppProviders';
import { StartedApp } from './StartedApp';

type Startup =
  { status: 'loading' | 'started' } | { status: 'failed'; message: string };

export function App({ services }: { services: AppServices }): ReactNode {
  const themePreference = useStore(
    services.settings.state,
    ({ theme }) => theme,
  );
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  const startServices = useCallback(() => {
    setStartup({ status: 'loading' });
    services.start().then(
      () => setStartup({ status: 'started' }),
      error =>
        setStartup({ status: 'failed', message: getErrorMessage(error) }),
    );
  }, [services]);

  useEffect(startServices, [startServices]);

  return (
    <ServicesContext.Provider value={services}>
      <AppProviders themePreference={themePreference}>
        {startup.status === 'started' ? (
          <StartedApp />
        ) : (
          <Screen>
            {startup.status === 'failed' ? (
              <ErrorState
                title={t('shell.startFailed')}
                message={startup.message}
                onRetry={startServices}
              />
            ) : (
              <LoadingState />
            )}
          </Screen>
        )}
      </AppProviders>
    </ServicesContext.Provider>
  );
}
