import type { ReactElement } from 'react';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { t } from '../../i18n';
import type { Problem } from '../../workflow/validateWorkflow';
import { IconButton, StatusChip } from '../shared';
import { getStatusIcon } from '../shared/statusIcons';

interface ProblemCountButtonProps {
  severity: Problem['severity'];
  problemCount: number;
  onPress(): void;
}

/** Becomes an icon where its text would truncate the workflow's name. */
export function ProblemCountButton({
  severity,
  problemCount,
  onPress,
}: ProblemCountButtonProps): ReactElement {
  const label = t(`canvas.problemCounts.${severity}`, { problemCount });
  return useIsNarrowLayout() ? (
    <IconButton
      icon={getStatusIcon(severity)}
      tone={severity}
      label={label}
      onPress={onPress}
    />
  ) : (
    <StatusChip tone={severity} label={label} onPress={onPress} />
  );
}
