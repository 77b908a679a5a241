import { z } from 'zod';
import { t } from '../../i18n';
import { formatValue, type JsonObject } from '../../model/json';
import type { IncomingNotification } from '../../platform/notifications';
import { textSchema } from '../configSchemas';
import { defineNode, type SummaryContext } from '../definition';
import { formatLine } from '../summaryText';

export const NOTIFICATION_TRIGGER_TYPE = 'trigger.notification';
const SAMPLE_PACKAGE_NAME = 'com.example.app';

export const notificationConfigSchema = z.object({
  packages: z.array(z.string()).default([]),
  titleContains: textSchema.default(''),
  textContains: textSchema.default(''),
});

export function createNotificationPayload(
  notification: IncomingNotification,
): JsonObject {
  const { packageName, title, text, postedAtMs, appName, key, canReply } =
    notification;
  return {
    app: packageName,
    title,
    text,
    postedAt: new Date(postedAtMs).toISOString(),
    appName,
    key,
    canReply,
  };
}

/** Returns "Chat", "Chat or Mail" or "any of 3 apps"; `null` without a package. */
function formatAppList(
  packages: string[],
  { getAppLabel }: SummaryContext,
): string | null {
  const [first, second] = packages.slice(0, 2).map(getAppLabel);
  if (first === undefined || second === undefined) {
    return first ?? null;
  }
  return packages.length === 2
    ? t('triggers.notification.twoApps', { first, second })
    : t('triggers.notification.manyApps', { appCount: packages.length });
}

export const notificationTriggerNode = defineNode({
  type: NOTIFICATION_TRIGGER_TYPE,
  category: 'trigger',
  configSchema: notificationConfigSchema,
  trigger: {
    payloadEditor: 'form',
    createSamplePayload({ packages: [packageName] }, { getAppLabel, nowMs }) {
      return {
        app: packageName ?? SAMPLE_PACKAGE_NAME,
        title: t('triggers.notification.sample.title'),
        text: t('triggers.notification.sample.text'),
        postedAt: new Date(nowMs).toISOString(),
        appName:
          packageName === undefined
            ? t('triggers.notification.sample.appName')
            : getAppLabel(packageName),
        key: 'sample',
        canReply: true,
      };
    },
    getPayloadFields: () => [
      ...(['title', 'text', 'appName'] as const).map(name => ({
        kind: 'text' as const,
        name,
        label: t(`triggers.notification.payload.${name}`),
        example: t(`triggers.notification.sample.${name}`),
      })),
      {
        kind: 'toggle',
        name: 'canReply',
        label: t('triggers.notification.payload.canReply'),
        isAdvanced: true,
      },
    ],
    getDescription: ({ packages }, context) =>
      t('triggers.notification.description', {
        apps:
          formatAppList(packages, context) ?? t('triggers.notification.anApp'),
      }),
  },
  getVariants: () => [
    {
      id: 'default',
      iconName: 'bell',
      ...t('triggers.notification.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    {
      kind: 'apps',
      name: 'packages',
      label: t('triggers.notification.apps'),
      hint: t('triggers.notification.appsHint'),
      requiredMessage: t('triggers.notification.appsRequired'),
    },
    {
      kind: 'text',
      name: 'titleContains',
      label: t('triggers.notification.titleContains'),
      example: t('triggers.notification.titleContainsExample'),
    },
    {
      kind: 'text',
      name: 'textContains',
      label: t('triggers.notification.textContains'),
      example: t('triggers.notification.textContainsExample'),
      hint: t('triggers.notification.filterHint'),
    },
  ],
  getOutputFields: () => [
    ...(['text', 'title', 'appName'] as const).map(name => ({
      path: [name],
      valueType: 'text' as const,
      example: t(`triggers.notification.sample.${name}`),
    })),
    {
      path: ['postedAt'],
      valueType: 'text',
      example: '2027-01-11T09:37:00.000Z',
    },
    { path: ['app'], valueType: 'text', example: SAMPLE_PACKAGE_NAME },
    { path: ['canReply'], valueType: 'boolean', example: true },
    { path: ['key'], valueType: 'text', example: 'sample' },
  ],
  getRequiredPermissions: () => ['notificationAccess'],
  listExternalResources: ({ packages }) =>
    packages.map(name => ({ kind: 'app', name })),
  getSummary({ packages, titleContains, textContains }, context) {
    const apps =
      packages.length > 2
        ? t('triggers.notification.appCount', { appCount: packages.length })
        : formatAppList(packages, context);
    const filter = formatLine(titleContains) || formatLine(textContains);
    if (apps === null) {
      return t('triggers.notification.noApps');
    }
    return filter === ''
      ? apps
      : t('triggers.notification.filteredSummary', { apps, filter });
  },
  getStepSummary: ({ output }) =>
    formatLine(
      [output.appName, output.text || output.title]
        .map(value => formatValue(value))
        .filter(text => text !== '')
        .join(' · '),
    ),
  executeNode: (_config, context) => ({ output: context.run.triggerPayload }),
});
