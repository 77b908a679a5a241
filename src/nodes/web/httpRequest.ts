import type { URL } from 'whatwg-url-minimum';
import { t } from '../../i18n';
import { canSendSecret, type Secret } from '../../model/secret';
import { listConfigProblems } from '../configProblems';
import {
  defineNode,
  type ConfigProblem,
  type OutputField,
  type ValidationContext,
} from '../definition';
import { formatTemplateSummary } from '../summaryText';
import { getBodyProblem } from './bodyTemplate';
import { executeRequest } from './executeRequest';
import { getHeadersProblem } from './headers';
import {
  getBodyTemplate,
  getHttpFields,
  HTTP_REQUEST_TYPE,
  httpConfigSchema,
  type HttpConfig,
} from './httpConfig';
import { formatStatus } from './response';
import { getSentTemplates, listSecretNames } from './secretTokens';
import {
  getCredentialOverrides,
  moveCredentialsToSecrets,
} from './typedCredentials';
import {
  getDisplayUrl,
  getFixedHost,
  getFixedOrigin,
  isValidUrlTemplate,
} from './urlTemplate';

function listSyntaxProblems(config: HttpConfig): ConfigProblem[] {
  const bodyTemplate = getBodyTemplate(config);
  return listConfigProblems({
    url: isValidUrlTemplate(config.url) ? null : t('web.request.urlInvalid'),
    headers: getHeadersProblem(config.headers),
    body: bodyTemplate && getBodyProblem(bodyTemplate, config.bodyType),
  });
}

/** @param url `null` when only a run can tell the host. */
function getSecretProblem(
  name: string,
  secrets: readonly Secret[],
  url: URL | null,
): string | null {
  const secret = secrets.find(other => other.name === name);
  if (!secret) {
    return t('web.errors.secretMissing', { name });
  }
  return url && !canSendSecret(secret, url)
    ? t('web.request.secretHostMismatch', {
        name,
        secretHost: secret.host,
        host: url.host,
      })
    : null;
}

function listSecretProblems(
  config: HttpConfig,
  { secrets }: ValidationContext,
): ConfigProblem[] {
  const url = getFixedOrigin(config.url);
  return Object.entries(getSentTemplates(config)).flatMap(
    ([fieldName, templates]) =>
      listSecretNames(templates).flatMap(name =>
        listConfigProblems({
          [fieldName]: getSecretProblem(name, secrets, url),
        }),
      ),
  );
}

export const httpRequestNode = defineNode({
  type: HTTP_REQUEST_TYPE,
  category: 'web',
  configSchema: httpConfigSchema,
  hasEffect: true,
  canTry: true,
  acceptsSecrets: true,
  getVariants: () => [
    {
      id: 'default',
      iconName: 'globe',
      ...t('web.request.palette', { returnObjects: true }),
    },
  ],
  getFields: getHttpFields,
  validateConfig: (config, context) => [
    ...listSyntaxProblems(config),
    ...listSecretProblems(config, context),
  ],
  getOutputFields: (): OutputField[] => [
    { path: ['body'], valueType: 'object', example: {} },
    { path: ['status'], valueType: 'number', example: 200 },
    {
      path: ['headers'],
      valueType: 'object',
      example: { 'content-type': 'application/json' },
    },
  ],
  listExternalResources: ({ url }) =>
    url.trim() === ''
      ? []
      : [
          {
            kind: 'host',
            name: getFixedHost(url) ?? t('web.request.variableHost'),
          },
        ],
  getSummary: ({ method, url }) =>
    url.trim() === ''
      ? t('web.request.urlRequired')
      : `${method} ${formatTemplateSummary(getDisplayUrl(url))}`,
  getStepSummary: ({ output }) => formatStatus(Number(output.status)),
  prepareConfig: (config, { secrets }) =>
    moveCredentialsToSecrets(config, secrets),
  getExportOverrides: getCredentialOverrides,
  executeNode: executeRequest,
});
