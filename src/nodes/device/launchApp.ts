import { z } from 'zod';
import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { formatValue } from '../../model/json';
import { defineNode } from '../definition';
import { openActivity } from './openActivity';

export const launchAppNode = defineNode({
  type: 'device.launchApp',
  category: 'device',
  configSchema: z.object({ package: z.string().default('') }),
  hasEffect: true,
  getVariants: () => [
    {
      id: 'default',
      iconName: 'app-window',
      ...t('device.launchApp.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    {
      kind: 'app',
      name: 'package',
      label: t('device.launchApp.app'),
      hint: t('device.launchApp.hint'),
      requiredMessage: t('device.launchApp.appRequired'),
    },
  ],
  getOutputFields: () => [],
  getRequiredPermissions: () => ['displayOverApps'],
  listExternalResources: ({ package: name }) =>
    name === '' ? [] : [{ kind: 'app', name }],
  getSummary: ({ package: packageName }, { getAppLabel }) =>
    packageName === ''
      ? t('device.launchApp.appRequired')
      : getAppLabel(packageName),
  // The only warning of this node is that it posted a notification instead.
  getStepSummary: ({ input, warnings }) =>
    t(
      warnings.length > 0
        ? 'device.launchApp.deferredResult'
        : 'device.launchApp.result',
      { name: formatValue(input.appName) },
    ),
  async executeNode({ package: packageName }, context) {
    context.recordInput({ package: packageName });
    const { installedApps } = context.services.platform;
    const appName = await installedApps.getAppLabel(packageName);
    if (appName === null) {
      throw new AppError('device.appMissing', { packageName });
    }
    context.recordInput({ package: packageName, appName });
    await openActivity(context, { kind: 'app', packageName }, appName);
    return { output: {} };
  },
});
