import { z } from 'zod';
import { t } from '../../i18n';
import { defineNode } from '../definition';
import { openActivity } from './openActivity';
import { getRadioName, readRadioState, switchRadio } from './radio';
import {
  createActionField,
  formatStateSummary,
  getActionLabel,
  STATE_OUTPUT_FIELDS,
} from './switchable';

const ACTIONS = ['on', 'off', 'openPanel'] as const;

export const wifiNode = defineNode({
  type: 'device.wifi',
  category: 'device',
  configSchema: z.object({ action: z.enum(ACTIONS).default('on') }),
  hasEffect: true,
  getVariants: () => [
    {
      id: 'default',
      iconName: 'wifi',
      ...t('device.wifi.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [createActionField(ACTIONS, t('device.wifi.hint'))],
  getOutputFields: () => STATE_OUTPUT_FIELDS,
  getRequiredPermissions: () => ['displayOverApps'],
  getSummary: ({ action }) => getActionLabel(action),
  getStepSummary: step => formatStateSummary(getRadioName('wifi'), step),
  async executeNode({ action }, context) {
    context.recordInput({ action });
    const openPanel = (): Promise<boolean> =>
      openActivity(context, { kind: 'wifiPanel' }, t('device.wifi.control'));
    if (action !== 'openPanel') {
      return {
        output: {
          state: await switchRadio(context, 'wifi', action, openPanel),
        },
      };
    }
    const state = await readRadioState(context, 'wifi');
    await openPanel();
    return { output: { state } };
  },
});
