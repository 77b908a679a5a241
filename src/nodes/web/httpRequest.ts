import { t } from '../../i18n';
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
import { getDisplayUrl, getFixedHost, isValidUrlTemplate } from './urlTemplate';

function listSyntaxProblems(config: HttpConfig): ConfigProblem[] {
  const bodyTemplate = getBodyTemplate(config);
  return listConfigProblems({
    url: isValidUrlTemplate(config.url) ? null : t('web.request.urlInvalid'),
    headers: getHeadersProblem(config.headers),
    body: bodyTemplate && getBodyProblem(bodyTemplate, config.bodyType),
  });
}

function listSecretProblems(
  config: HttpConfig,
  { secretNames }: ValidationContext,
): ConfigProblem[] {
  return Object.entries(getSentTemplates(config)).flatMap(
    ([fieldName, templates]) =>
      listSecretNames(templates)
        .filter(name => !secretNames.has(name))
        .map(name => ({
          fieldName,
          message: t('web.errors.secretMissing', { name }),
        })),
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
