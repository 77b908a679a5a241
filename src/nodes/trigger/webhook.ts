import { z } from 'zod';
import { t } from '../../i18n';
import { formatValue, type JsonObject } from '../../model/json';
import { defineNode, type ConfigProblem } from '../definition';
import { formatLine } from '../summaryText';

export const WEBHOOK_TRIGGER_TYPE = 'trigger.webhook';
// A client removes the segments "." and ".." before it sends a request.
const PATH_PATTERN = /^(?:\/(?!\.\.?(?:\/|$))[\w.~-]+)+$/;

export const webhookConfigSchema = z.object({
  path: z.string().default('/hook'),
});

/** Returns `path` with one leading slash, and no trailing or repeated one. */
export function normalizeWebhookPath(path: string): string {
  return `/${path.trim().split('/').filter(Boolean).join('/')}`;
}

export function isValidWebhookPath(path: string): boolean {
  return PATH_PATTERN.test(normalizeWebhookPath(path));
}

export function createSampleBody(): JsonObject {
  return { message: t('webhooks.trigger.sampleMessage') };
}

export const webhookTriggerNode = defineNode({
  type: WEBHOOK_TRIGGER_TYPE,
  category: 'trigger',
  configSchema: webhookConfigSchema,
  trigger: {
    payloadEditor: 'json',
    requiresListener: true,
    createSamplePayload: () => ({
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: createSampleBody(),
      query: {},
    }),
    getDescription: ({ path }) =>
      t('webhooks.trigger.description', { path: normalizeWebhookPath(path) }),
    getExclusivePath: ({ path }) => normalizeWebhookPath(path),
  },
  getVariants: () => [
    {
      id: 'default',
      iconName: 'webhook',
      ...t('webhooks.trigger.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    {
      kind: 'webhookPath',
      name: 'path',
      label: t('webhooks.trigger.path'),
      hint: t('webhooks.trigger.pathHint'),
      requiredMessage: t('webhooks.trigger.pathRequired'),
    },
  ],
  validateConfig: ({ path }): ConfigProblem[] =>
    isValidWebhookPath(path)
      ? []
      : [{ fieldName: 'path', message: t('webhooks.trigger.pathInvalid') }],
  getOutputFields: () => [
    { path: ['body'], valueType: 'object', example: createSampleBody() },
    { path: ['query'], valueType: 'object', example: {} },
    { path: ['method'], valueType: 'text', example: 'POST' },
    {
      path: ['headers'],
      valueType: 'object',
      example: { 'content-type': 'application/json' },
    },
  ],
  getSummary: ({ path }) => formatLine(normalizeWebhookPath(path)),
  getStepSummary: ({ output }) =>
    formatLine(`${formatValue(output.method)} ${formatValue(output.body)}`),
  executeNode: (_config, context) => ({ output: context.run.triggerPayload }),
});
