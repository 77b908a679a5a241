import { z } from 'zod';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatTime';
import { defineNode } from '../definition';

export const MAX_WAIT_MS = 24 * 60 * 60_000;

export const delayNode = defineNode({
  type: 'logic.delay',
  category: 'logic',
  canSuspend: true,
  configSchema: z.object({ durationMs: z.number().default(5000) }),
  getVariants: () => [
    {
      id: 'default',
      iconName: 'hourglass',
      ...t('logic.delay.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    {
      kind: 'duration',
      name: 'durationMs',
      label: t('logic.delay.duration'),
      hint: t('logic.delay.hint'),
      min: 1000,
      max: MAX_WAIT_MS,
    },
  ],
  getOutputFields: () => [],
  getSummary: ({ durationMs }) =>
    t('logic.delay.summary', { duration: formatDuration(durationMs) }),
  getStepSummary: ({ input, ms }) =>
    t(
      ms < Number(input.durationMs)
        ? 'logic.delay.skipped'
        : 'logic.delay.waited',
      {
        duration: formatDuration(Number(input.durationMs)),
      },
    ),
  executeNode({ durationMs }, context) {
    context.recordInput({ durationMs });
    return { output: {}, suspendMs: durationMs };
  },
});
