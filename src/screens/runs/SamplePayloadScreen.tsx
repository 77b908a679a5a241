import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Screen, ScreenHeader } from '../../components/layout';
import {
  loadPayloads,
  type SamplePayloads,
} from '../../components/runs/sample/loadPayloads';
import { SamplePayloadForm } from '../../components/runs/sample/SamplePayloadForm';
import { ErrorState, LoadingState } from '../../components/shared';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { useSummaryContext } from '../../hooks/useSummaryContext';
import { t } from '../../i18n';
import { getErrorMessage } from '../../nodes/getErrorMessage';

export function SamplePayloadScreen(): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const summaryContext = useSummaryContext();
  const { workflow, origin } = useRouteParams<'SamplePayload'>();
  const [payloads, setPayloads] = useState<SamplePayloads | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const loadForm = useCallback(() => {
    setErrorMessage(null);
    loadPayloads(services, workflow, summaryContext).then(setPayloads, error =>
      setErrorMessage(getErrorMessage(error)),
    );
  }, [services, workflow, summaryContext]);
  useEffect(loadForm, [loadForm]);

  function renderBody(): ReactElement {
    if (payloads) {
      return <SamplePayloadForm {...payloads} />;
    }
    return errorMessage === null ? (
      <LoadingState />
    ) : (
      <ErrorState message={errorMessage} onRetry={loadForm} />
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
