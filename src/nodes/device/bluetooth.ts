import { z } from 'zod';
import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { defineNode } from '../definition';
import type { ExecutionContext } from '../execution';
import { openActivity } from './openActivity';
import { getRadioName, switchRadio } from './radio';
import {
  createActionField,
  formatStateSummary,
  getActionLabel,
  STATE_OUTPUT_FIELDS,
} from './switchable';

const ACTIONS = ['on', 'off'] as const;
/** From Android 13, no permission lets an app switch Bluetooth itself. */
const SWITCH_LOCK_API_LEVEL = 33;

async function openBluetoothControl(
  context: ExecutionContext,
  isOn: boolean,
): Promise<boolean> {
  const { permissions, deviceInfo } = context.services.platform;
  // The enable dialog needs the permission; the settings page does not.
  const isPermissionNeeded =
    isOn || deviceInfo.apiLevel < SWITCH_LOCK_API_LEVEL;
  if (isPermissionNeeded && !(await permissions.getGrants()).nearbyDevices) {
    throw new AppError(
      'device.nearbyDevicesNeeded',
      {},
      { kind: 'permission', permission: 'nearbyDevices' },
    );
  }
  return openActivity(
    context,
    { kind: isOn ? 'bluetoothEnableDialog' : 'bluetoothSettings' },
    t('device.bluetooth.control'),
  );
}

export const bluetoothNode = defineNode({
  type: 'device.bluetooth',
  category: 'device',
  configSchema: z.object({ action: z.enum(ACTIONS).default('on') }),
  hasEffect: true,
  getVariants: () => [
    {
      id: 'default',
      iconName: 'bluetooth',
      ...t('device.bluetooth.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [createActionField(ACTIONS, t('device.bluetooth.hint'))],
  getOutputFields: () => STATE_OUTPUT_FIELDS,
  getRequiredPermissions: () => ['nearbyDevices', 'displayOverApps'],
  getSummary: ({ action }) => getActionLabel(action),
  getStepSummary: step => formatStateSummary(getRadioName('bluetooth'), step),
  async executeNode({ action }, context) {
    context.recordInput({ action });
    const state = await switchRadio(context, 'bluetooth', action, () =>
      openBluetoothControl(context, action === 'on'),
    );
    return { output: { state } };
  },
});
