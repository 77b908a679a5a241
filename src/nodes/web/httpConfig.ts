import { z } from 'zod';
import { t } from '../../i18n';
import type { FieldDescriptor } from '../fields';
import { jsonTextSchema, textSchema } from '../configSchemas';

export const HTTP_REQUEST_TYPE = 'http.request';
const HTTP_METHODS = [
  'GET',
  'POST',
  'PUT',
  'PATCH',
  'DELETE',
  'HEAD',
  'OPTIONS',
] as const;
const BODY_TYPES = ['json', 'form', 'text'] as const;
const BODY_EXAMPLES = {
  json: '{"message": "Hello"}',
  form: 'title=Hello\npriority=high',
  text: 'Hello',
};

export type BodyType = (typeof BODY_TYPES)[number];

export const httpConfigSchema = z.object({
  method: z.string().toUpperCase().pipe(z.enum(HTTP_METHODS)).default('GET'),
  url: z.string().default(''),
  headers: z.record(z.string(), textSchema).default({}),
  body: jsonTextSchema.default(''),
  bodyType: z.enum(BODY_TYPES).default('json'),
  timeoutMs: z.number().default(15_000),
  allowInsecureHttp: z.boolean().default(false),
  retryCount: z.number().default(0),
  shouldFailOnErrorStatus: z.boolean().default(false),
});
export type HttpConfig = z.infer<typeof httpConfigSchema>;

/** React Native drops the body of a GET or HEAD request. */
function canHaveBody({ method }: HttpConfig): boolean {
  return method !== 'GET' && method !== 'HEAD';
}

/** Returns `null` when the request is sent without a body. */
export function getBodyTemplate(config: HttpConfig): string | null {
  return canHaveBody(config) && config.body.trim() !== '' ? config.body : null;
}

function getBodyFields({ bodyType }: HttpConfig): FieldDescriptor[] {
  return [
    {
      kind: 'choice',
      name: 'bodyType',
      label: t('web.request.bodyType'),
      options: BODY_TYPES.map(value => ({
        value,
        label: t(`web.request.bodyTypes.${value}`),
      })),
    },
    {
      kind: 'template',
      name: 'body',
      label: t('web.request.body'),
      example: BODY_EXAMPLES[bodyType],
      hint: t(`web.request.bodyHints.${bodyType}`),
      isMultiline: true,
      isCode: bodyType !== 'text',
    },
  ];
}

export function getHttpFields(config: HttpConfig): FieldDescriptor[] {
  const isInsecure = /^\s*http:/i.test(config.url);
  return [
    {
      kind: 'choice',
      name: 'method',
      label: t('web.request.method'),
      isSingleLine: true,
      options: HTTP_METHODS.map(value => ({ value, label: value })),
    },
    {
      kind: 'template',
      name: 'url',
      label: t('web.request.url'),
      example: 'https://api.example.com/items',
      requiredMessage: t('web.request.urlRequired'),
      isCode: true,
    },
    {
      kind: 'toggle',
      name: 'allowInsecureHttp',
      label: t('web.request.allowInsecure'),
      hint: t('web.request.allowInsecureHint'),
      requiredMessage: isInsecure
        ? t('web.request.allowInsecureRequired')
        : undefined,
      isAdvanced: !isInsecure,
    },
    ...(canHaveBody(config) ? getBodyFields(config) : []),
    {
      kind: 'keyValue',
      name: 'headers',
      label: t('web.request.headers'),
      hint: t('web.request.headersHint'),
      keyExample: 'Authorization',
      valueExample: 'Bearer abc123',
      addLabel: t('web.request.addHeader'),
    },
    {
      kind: 'duration',
      name: 'timeoutMs',
      label: t('web.request.timeout'),
      min: 1000,
      max: 60_000,
      isAdvanced: true,
    },
    {
      kind: 'number',
      name: 'retryCount',
      label: t('web.request.retryCount'),
      hint: t('web.request.retryCountHint'),
      min: 0,
      max: 3,
      isAdvanced: true,
    },
    {
      kind: 'toggle',
      name: 'shouldFailOnErrorStatus',
      label: t('web.request.failOnErrorStatus'),
      hint: t('web.request.failOnErrorStatusHint'),
      errorPortQuestion: t('web.request.failOnErrorStatusQuestion'),
      isAdvanced: true,
    },
  ];
}
