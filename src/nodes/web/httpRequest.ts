// SCAFFOLD: executeNode is incomplete.
import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import { defineNode } from '../definition';
import {
  getHttpFields,
  HTTP_REQUEST_TYPE,
  httpConfigSchema,
} from './httpConfig';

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
  getOutputFields: () => [
    { path: ['body'], valueType: 'object', example: {} },
    { path: ['status'], valueType: 'number', example: 200 },
    {
      path: ['headers'],
      valueType: 'object',
      example: { 'content-type': 'application/json' },
    },
  ],
  getSummary: ({ method }) => method,
  getStepSummary: ({ output }) => String(output.status),
  executeNode() {
    throw new AppError('engine.noConnection');
  },
});
