import { z } from 'zod';
import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { formatValue } from '../../model/json';
import { truncateText } from '../../model/text';
import { textSchema } from '../configSchemas';
import { defineNode } from '../definition';
import { formatLine, formatTemplateSummary } from '../summaryText';

// Android's notification builder cuts each text at this length.
const MAX_TEXT_LENGTH = 5 * 1024;

export const notifyNode = defineNode({
  type: 'device.notify',
  category: 'device',
  configSchema: z.object({
    title: textSchema.default(''),
    text: textSchema.default(''),
  }),
  hasEffect: true,
  getVariants: () => [
    {
      id: 'default',
      iconName: 'bell-ring',
      ...t('device.notify.palette', { returnObjects: true }),
    },
  ],
  getFields: ({ text }) => [
    {
      kind: 'template',
      name: 'title',
      label: t('device.notify.title'),
      example: t('device.notify.titleExample'),
      requiredMessage:
        text.trim() === '' ? t('device.notify.titleRequired') : undefined,
    },
    {
      kind: 'template',
      name: 'text',
      label: t('device.notify.text'),
      example: t('device.notify.textExample'),
      isMultiline: true,
      prefillType: 'text',
    },
  ],
  getOutputFields: () => [],
  getRequiredPermissions: () => ['postNotifications'],
  getSummary: ({ title, text }) => formatTemplateSummary(title || text),
  getStepSummary: ({ input }) =>
    t('device.notify.result', {
      text: formatLine(formatValue(input.title || input.text)),
    }),
  async executeNode(config, context) {
    const title = context.resolveText(config.title);
    const text = context.resolveText(config.text);
    context.recordInput({ title, text });
    const { notificationPoster } = context.services.platform;
    const isPosted = await notificationPoster.postNotification({
      id: `${context.run.id}.${context.nodeId}`,
      channel: 'workflow',
      channelName: t('device.channelName'),
      title: truncateText(title, MAX_TEXT_LENGTH),
      text: truncateText(text, MAX_TEXT_LENGTH),
      runId: context.run.id,
    });
    if (!isPosted) {
      throw new AppError(
        'device.notificationsBlocked',
        {},
        { kind: 'permission', permission: 'postNotifications' },
      );
    }
    if (Math.max(title.length, text.length) > MAX_TEXT_LENGTH) {
      context.addWarning(t('device.notify.truncated'));
    }
    return { output: {} };
  },
});
