import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { RunStatus, RunSummary } from '../../model/run';
import type { Tone } from '../../theme';
import { StatusChip } from '../shared';

export const RUN_STATUS_TONES: Record<RunStatus, Tone> = {
  queued: 'muted',
  running: 'primary',
  succeeded: 'success',
  failed: 'error',
  cancelled: 'muted',
  timed_out: 'warning',
};

interface RunStatusChipProps {
  run: RunSummary;
  onPress?: () => void;
}

export function RunStatusChip({
  run: { status },
  onPress,
}: RunStatusChipProps): ReactElement {
  return (
    <StatusChip
      label={t(`runs.statuses.${status}`)}
      tone={RUN_STATUS_TONES[status]}
      onPress={onPress}
    />
  );
}
