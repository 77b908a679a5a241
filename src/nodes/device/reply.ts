import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatTime';
import { AppError } from '../../model/appError';
import { formatValue } from '../../model/json';
import type { ReplyOutcome } from '../../platform/notifications';
import { MAX_COOLDOWN_MS } from '../../storage/replyRepository';
import { textSchema } from '../configSchemas';
import { defineNode } from '../definition';
import type { ExecutionContext } from '../execution';
import { formatLine, formatTemplateSummary } from '../summaryText';
import { NOTIFICATION_TRIGGER_TYPE } from '../trigger/notification';

// The text crosses a Binder transaction, whose buffer holds 1 MB for the whole process.
const MAX_REPLY_LENGTH = 20_000;

async function getRefusal(
  { services }: ExecutionContext,
  outcome: Exclude<ReplyOutcome, 'sent'>,
): Promise<AppError> {
  if (outcome === 'unsupported') {
    return new AppError('device.replyUnsupported');
  }
  const grants = await services.platform.permissions.getGrants();
  return grants.notificationAccess
    ? new AppError('device.replyDismissed')
    : new AppError(
        'device.notificationAccessNeeded',
        {},
        { kind: 'permission', permission: 'notificationAccess' },
      );
}

/** Resolves to false when the conversation is in its cooldown. */
async function sendReply(
  context: ExecutionContext,
  text: string,
  cooldownMs: number,
): Promise<boolean> {
  const { platform, replies } = context.services;
  const { key, canReply } = context.run.triggerPayload;
  if (typeof key !== 'string' || canReply !== true) {
    throw new AppError('device.replyUnsupported');
  }
  const reservation = await replies.reserveReply(key, text, cooldownMs);
  if (!reservation) {
    context.addWarning(
      t('device.reply.inCooldown', { duration: formatDuration(cooldownMs) }),
    );
    return false;
  }
  if (context.signal.aborted) {
    await reservation.cancel();
    return false;
  }
  const outcome = await platform.notificationListener.sendReply(key, text);
  if (outcome !== 'sent') {
    await reservation.cancel();
    throw await getRefusal(context, outcome);
  }
  return true;
}

export const replyNode = defineNode({
  type: 'device.replyToNotification',
  category: 'device',
  configSchema: z.object({
    text: textSchema.default(''),
    cooldownMinutes: z.number().default(10),
  }),
  hasEffect: true,
  requiredTriggerType: NOTIFICATION_TRIGGER_TYPE,
  getVariants: () => [
    {
      id: 'default',
      iconName: 'reply',
      ...t('device.reply.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    {
      kind: 'template',
      name: 'text',
      label: t('device.reply.text'),
      example: t('device.reply.textExample'),
      hint: t('device.reply.textHint'),
      requiredMessage: t('device.reply.textRequired'),
      isMultiline: true,
    },
    {
      kind: 'number',
      name: 'cooldownMinutes',
      label: t('device.reply.cooldown'),
      hint: t('device.reply.cooldownHint'),
      unit: t('device.reply.cooldownUnit'),
      min: 1,
      max: MAX_COOLDOWN_MS / millisecondsInMinute,
      isAdvanced: true,
    },
  ],
  getOutputFields: () => [
    { path: ['isSent'], valueType: 'boolean', example: true },
  ],
  getRequiredPermissions: () => ['notificationAccess'],
  getSummary: ({ text }) => formatTemplateSummary(text),
  getStepSummary: ({ input, output }) =>
    output.isSent === true
      ? t('device.reply.result', { text: formatLine(formatValue(input.text)) })
      : t('device.reply.unsentResult'),
  async executeNode(config, context) {
    const text = context.resolveText(config.text);
    context.recordInput({ text });
    if (text.trim() === '') {
      throw new AppError('device.replyEmpty');
    }
    if (text.length > MAX_REPLY_LENGTH) {
      throw new AppError('device.replyTooLong', { limit: MAX_REPLY_LENGTH });
    }
    if (context.run.origin !== 'trigger') {
      context.addWarning(t('device.reply.notLive', { text: formatLine(text) }));
      return { output: { isSent: false } };
    }
    const cooldownMs = config.cooldownMinutes * millisecondsInMinute;
    return { output: { isSent: await sendReply(context, text, cooldownMs) } };
  },
});
