import { z } from 'zod';
import { t } from '../../i18n';
import { formatValue } from '../../model/json';
import type { Port } from '../../model/workflow';
import { defineNode } from '../definition';
import { textSchema } from '../configSchemas';
import { formatLine, formatTemplateSummary } from '../summaryText';
import { isEqual } from './comparison';

const MAX_CASE_COUNT = 6;

function getCasePort(caseIndex: number): Port {
  return `case:${caseIndex}`;
}

export const switchNode = defineNode({
  type: 'logic.switch',
  category: 'logic',
  configSchema: z.object({
    value: textSchema.default(''),
    cases: z.array(textSchema).default([]),
  }),
  getVariants: () => [
    {
      id: 'default',
      iconName: 'route',
      ...t('logic.switch.palette', { returnObjects: true }),
    },
  ],
  getFields: () => [
    {
      kind: 'template',
      name: 'value',
      label: t('logic.if.left'),
      requiredMessage: t('logic.if.leftRequired'),
      prefillType: 'any',
    },
    {
      kind: 'textList',
      name: 'cases',
      label: t('logic.switch.cases'),
      hint: t('logic.switch.casesHint'),
      example: t('logic.switch.caseExample'),
      requiredMessage: t('logic.switch.casesRequired'),
      maxCount: MAX_CASE_COUNT,
      shouldOfferUpstreamOptions: true,
    },
  ],
  getPorts: ({ cases }) => [
    ...cases.map((label, index) => ({
      id: getCasePort(index),
      label: formatTemplateSummary(label),
    })),
    { id: 'default', label: t('logic.ports.default') },
  ],
  mapPort(port, oldConfig, newConfig) {
    const caseText = oldConfig.cases.find(
      (_, index) => getCasePort(index) === port,
    );
    if (caseText === undefined) {
      return port;
    }
    const newIndex = newConfig.cases.findIndex(text => isEqual(text, caseText));
    return newIndex >= 0 ? getCasePort(newIndex) : null;
  },
  getOutputFields: ({ cases }) => [
    { path: ['matchedCase'], valueType: 'text', example: cases[0] ?? '' },
  ],
  getSummary: ({ value }) =>
    value === ''
      ? t('logic.switch.palette.description')
      : t('logic.switch.summary', { value: formatTemplateSummary(value) }),
  getStepSummary: ({ input, output }) =>
    output.matchedCase === null
      ? t('logic.switch.noMatch', {
          value: formatLine(formatValue(input.value)),
        })
      : t('logic.switch.match', {
          value: formatLine(formatValue(output.matchedCase)),
        }),
  executeNode(config, context) {
    const value = context.resolveValue(config.value);
    const cases = config.cases.map(text => context.resolveValue(text));
    context.recordInput({ value, cases });
    const caseIndex = cases.findIndex(candidate => isEqual(value, candidate));
    return {
      output: { matchedCase: cases[caseIndex] ?? null },
      port: caseIndex >= 0 ? getCasePort(caseIndex) : 'default',
    };
  },
});
