import { z } from 'zod';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatTime';
import { defineNode } from '../definition';
import { MAX_WAIT_MS } from './delay';

export const timeoutNode = defineNode({
  type: 'logic.timeout',
  category: 'logic',
  configSchema: z.object({ limitMs: z.number().default(30_000) }),
  getVariants: () => [
    {
      id: 'default',
      iconName: 'timer',
      ...t('logic.timeout.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    {
      kind: 'duration',
      name: 'limitMs',
      label: t('logic.timeout.limit'),
      hint: t('logic.timeout.hint'),
      min: 1,
      max: MAX_WAIT_MS,
    },
  ],
  getPorts: () => [
    { id: 'out', label: t('logic.ports.out') },
    { id: 'timeout', label: t('logic.ports.timeout') },
  ],
  getOutputFields: () => [],
  getSummary: ({ limitMs }) =>
    t('logic.timeout.summary', { duration: formatDuration(limitMs) }),
  getStepSummary: ({ input, takenPort }) =>
    t(
      takenPort === 'timeout'
        ? 'logic.timeout.expired'
        : 'logic.timeout.summary',
      { duration: formatDuration(Number(input.limitMs)) },
    ),
  executeNode({ limitMs }, context) {
    context.recordInput({ limitMs });
    return { output: {}, deadlineMs: limitMs };
  },
});
