import { z } from 'zod';
import { t } from '../../i18n';
import { defineNode } from '../definition';

export const MANUAL_TRIGGER_TYPE = 'trigger.manual';

export const manualTriggerNode = defineNode({
  type: MANUAL_TRIGGER_TYPE,
  category: 'trigger',
  configSchema: z.object({}),
  trigger: {
    payloadEditor: 'none',
    createSamplePayload: () => ({}),
    getDescription: () => t('triggers.manual.description'),
  },
  getVariants: () => [
    {
      id: 'default',
      iconName: 'pointer',
      ...t('triggers.manual.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [],
  getOutputFields: () => [],
  getSummary: () => t('triggers.manual.summary'),
  getStepSummary: () => t('triggers.manual.result'),
  executeNode: (_config, context) => ({ output: context.run.triggerPayload }),
});
