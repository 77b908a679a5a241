import { t } from '../../i18n';
import type { JsonObject, JsonValue } from '../../model/json';
import { memoizeByIdentity } from '../../model/memoize';
import type { Path } from '../../model/path';

export type JsonContainer = JsonObject | JsonValue[];

export interface JsonNodeProps {
  value: JsonValue;
  path: Path;
  /** How many descendant rows may show before the user expands any. */
  rowBudget: number;
}

export const FIRST_PAGE_SIZE = 20;

const listKeys = memoizeByIdentity((object: JsonObject) => Object.keys(object));

export function getEntryCount(container: JsonContainer): number {
  return (Array.isArray(container) ? container : listKeys(container)).length;
}

/** Tells whether `value` is a list or an object with at least one entry. */
export function hasEntries(value: JsonValue): value is JsonContainer {
  return (
    typeof value === 'object' && value !== null && getEntryCount(value) > 0
  );
}

export function formatEntryCount(container: JsonContainer): string {
  const count = getEntryCount(container);
  return t(
    Array.isArray(container) ? 'forms.json.items' : 'forms.json.fields',
    { count, value: count.toLocaleString() },
  );
}

function getFirstPageSize(container: JsonContainer): number {
  return Math.min(getEntryCount(container), FIRST_PAGE_SIZE);
}

export function isInitiallyExpanded({
  value,
  rowBudget,
}: JsonNodeProps): boolean {
  return hasEntries(value) && getFirstPageSize(value) <= rowBudget;
}

/**
 * Returns the first `maxCount` children of `container`. What its own rows leave
 * of `rowBudget` goes to a list's first item, or evenly to an object's containers.
 */
export function listChildren(
  container: JsonContainer,
  { path, rowBudget }: Omit<JsonNodeProps, 'value'>,
  maxCount: number,
): JsonNodeProps[] {
  const remainingBudget = rowBudget - getFirstPageSize(container);
  if (Array.isArray(container)) {
    return container.slice(0, maxCount).map((value, index) => ({
      value,
      path: [...path, String(index)],
      rowBudget: index === 0 ? remainingBudget : 0,
    }));
  }
  const children = listKeys(container)
    .slice(0, maxCount)
    .map(key => ({ value: container[key] ?? null, path: [...path, key] }));
  const containerCount = children.filter(({ value }) =>
    hasEntries(value),
  ).length;
  return children.map(child => ({
    ...child,
    rowBudget: remainingBudget / Math.max(containerCount, 1),
  }));
}
