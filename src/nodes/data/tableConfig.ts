import { t } from '../../i18n';
import { replaceTokens } from '../../model/template';
import { getTableNameProblem } from '../../storage/tables/tableNames';
import { listConfigProblems } from '../configProblems';
import type { ConfigProblem } from '../definition';
import type { FieldDescriptor } from '../fields';

export function getTableField(): FieldDescriptor {
  return {
    kind: 'table',
    name: 'table',
    label: t('data.tableField.label'),
    requiredMessage: t('data.tableField.required'),
  };
}

/** Checks the `table` property, in which a token stands for a valid name. */
export function validateTableName(template: string): ConfigProblem[] {
  return listConfigProblems({
    table: getTableNameProblem(replaceTokens(template, () => 'x')),
  });
}
