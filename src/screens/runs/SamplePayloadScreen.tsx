import { useCallback, type ReactElement } from 'react';
import { Screen, ScreenHeader } from '../../components/layout';
import { loadPayloads } from '../../components/runs/sample/loadPayloads';
import { SamplePayloadForm } from '../../components/runs/sample/SamplePayloadForm';
import { ErrorState, LoadingState } from '../../components/shared';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';
import { useSummaryContext } from '../../hooks/useSummaryContext';
import { t } from '../../i18n';

export function SamplePayloadScreen(): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const summaryContext = useSummaryContext();
  const { workflow, origin } = useRouteParams<'SamplePayload'>();
  const {
    value: payloads,
    errorMessage,
    retry,
  } = useAsyncResult(
    useCallback(
      () => loadPayloads(services, workflow, summaryContext),
      [services, workflow, summaryContext],
    ),
  );

  function renderBody(): ReactElement {
    if (payloads) {
      return <SamplePayloadForm {...payloads} />;
    }
    return errorMessage === null ? (
      <LoadingState />
    ) : (
      <ErrorState
        title={t('runs.sample.loadFailed')}
        message={errorMessage}
        onRetry={retry}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`runs.sample.titles.${origin}`)}
          subtitle={workflow.name}
          onBack={navigation.goBack}
        />
      }
    >
      {renderBody()}
    </Screen>
  );
}
