import { z } from 'zod';
import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { memoizeByIdentity } from '../../model/memoize';
import type { DeviceControls } from '../../platform/device';
import { createMutex, type Mutex } from '../../model/mutex';
import { defineNode } from '../definition';
import {
  createActionField,
  formatStateSummary,
  getActionLabel,
  STATE_OUTPUT_FIELDS,
} from './switchable';

const ACTIONS = ['on', 'off', 'toggle'] as const;

// A toggle is a read-modify-write, so a mutex serializes it.
const getMutex = memoizeByIdentity<DeviceControls, Mutex>(createMutex);

async function switchFlashlight(
  deviceControls: DeviceControls,
  action: (typeof ACTIONS)[number],
): Promise<'on' | 'off'> {
  const isOn =
    action === 'toggle'
      ? (await deviceControls.getFlashlightState()) !== 'on'
      : action === 'on';
  const state = await deviceControls.setFlashlight(isOn);
  if (state === 'unsupported') {
    throw new AppError('device.flashlightUnsupported');
  }
  if (state !== (isOn ? 'on' : 'off')) {
    throw new AppError('device.flashlightBusy');
  }
  return state;
}

export const flashlightNode = defineNode({
  type: 'device.flashlight',
  category: 'device',
  configSchema: z.object({ action: z.enum(ACTIONS).default('toggle') }),
  hasEffect: true,
  getVariants: () => [
    {
      id: 'default',
      iconName: 'flashlight',
      ...t('device.flashlight.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [createActionField(ACTIONS)],
  getOutputFields: () => STATE_OUTPUT_FIELDS,
  getSummary: ({ action }) => getActionLabel(action),
  getStepSummary: step =>
    formatStateSummary(t('device.flashlight.palette.title'), step),
  async executeNode({ action }, context) {
    context.recordInput({ action });
    const { deviceControls } = context.services.platform;
    const runExclusively = getMutex(deviceControls);
    const state = await runExclusively(() =>
      switchFlashlight(deviceControls, action),
    );
    return { output: { state } };
  },
});
