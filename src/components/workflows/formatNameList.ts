import { t } from '../../i18n';

const MAX_LISTED_NAME_COUNT = 4;

/** Quotes the first names, and counts the others. */
export function formatNameList(allNames: string[]): string {
  const names = allNames
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(name => t('workflows.nameList.item', { name }))
    .join(', ');
  const otherCount = allNames.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0
    ? t('workflows.nameList.truncated', { names, otherCount })
    : names;
}
