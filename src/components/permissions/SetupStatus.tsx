import type { ReactElement } from 'react';
import { AppText, StatusChip } from '../shared';

interface SetupStatusProps {
  isReady: boolean;
  readyLabel: string;
  actionLabel: string;
}

/** A row's trailing chip once a requirement is met, and its action text until then. */
export function SetupStatus({
  isReady,
  readyLabel,
  actionLabel,
}: SetupStatusProps): ReactElement {
  return isReady ? (
    <StatusChip tone="success" label={readyLabel} />
  ) : (
    <AppText variant="button" tone="primary">
      {actionLabel}
    </AppText>
  );
}
