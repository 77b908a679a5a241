import { t } from '../../i18n';
import type { JsonObject, JsonValue } from '../../model/json';
import { memoizeByIdentity } from '../../model/memoize';
import type { Path } from '../../model/path';

export type JsonContainer = JsonObject | JsonValue[];

export interface JsonNodeProps {
  value: JsonValue;
  path: Path;
  isInitiallyExpanded: boolean;
}

const MAX_SMALL_CONTAINER_SIZE = 8;
const MAX_EXPANDED_DEPTH = 2;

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
  const entryCount = getEntryCount(container);
  const value = entryCount.toLocaleString();
  if (Array.isArray(container)) {
    return entryCount === 1
      ? t('forms.json.oneItem')
      : t('forms.json.items', { value });
  }
  return entryCount === 1
    ? t('forms.json.oneField')
    : t('forms.json.fields', { value });
}

/**
 * Returns the first `maxCount` children of the container at `path`. Near the
 * root, a list's first item and a small object's properties start expanded.
 */
export function listChildren(
  container: JsonContainer,
  path: Path,
  maxCount: number,
): JsonNodeProps[] {
  const isNearRoot = path.length < MAX_EXPANDED_DEPTH;
  if (Array.isArray(container)) {
    return container.slice(0, maxCount).map((value, index) => ({
      value,
      path: [...path, String(index)],
      isInitiallyExpanded: isNearRoot && index === 0,
    }));
  }
  const keys = listKeys(container);
  return keys.slice(0, maxCount).map(key => {
    const value = container[key] ?? null;
    return {
      value,
      path: [...path, key],
      isInitiallyExpanded:
        isNearRoot &&
        keys.length <= MAX_SMALL_CONTAINER_SIZE &&
        hasEntries(value) &&
        (path.length === 0 || getEntryCount(value) <= MAX_SMALL_CONTAINER_SIZE),
    };
  });
}
