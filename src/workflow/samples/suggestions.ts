import { formatPath, type Path } from '../../model/path';
import { formatToken } from '../../model/template';
import { normalizeText, truncateText } from '../../model/text';
import type { NodeCategory } from '../../nodes/definition';
import { formatTemplateSummary } from '../../nodes/summaryText';
import type { TokenSource } from './tokenSources';

const MAX_SUGGESTION_COUNT = 5;
const MAX_FIELD_COUNT_PER_SOURCE = 2;
/** Leaves room on a chip for the key after the name. */
const MAX_SOURCE_NAME_LENGTH = 12;

/** Output keys that are rarely inserted into text. The picker still has them. */
const INTERNAL_KEYS = ['id', 'errorCode'];
/** The keys under which a step outputs its one result. */
const RESULT_KEYS = ['value', 'text', 'label'];

interface TokenSuggestion {
  token: string;
  /** "Amount" for a step's result, "title" for a trigger's field, and otherwise "Request.status". */
  label: string;
  /** The source's name and the field's, such as "Alert text". */
  fullLabel: string;
  /** A name under which to store the value, such as "amount". */
  columnName: string;
  category: NodeCategory | null;
}

/** Suggests texts and numbers, and a list or an object only as the source's main output. */
function listSourceSuggestions({
  name,
  category,
  fields,
}: TokenSource): TokenSuggestion[] {
  function createSuggestion(
    path: Path,
    label: string,
    columnName: string,
  ): TokenSuggestion {
    const token = formatToken(name, path);
    const fullLabel = formatTemplateSummary(token);
    return { token, label, fullLabel, columnName, category };
  }

  const [mainField] = fields;
  if (mainField && category !== 'trigger' && isResultPath(mainField.path)) {
    return [createSuggestion(mainField.path, name, name.toLowerCase())];
  }
  return fields
    .filter(({ path }) => !INTERNAL_KEYS.includes(formatPath(path)))
    .filter(({ valueType }, index) =>
      index === 0
        ? valueType !== 'boolean'
        : valueType === 'text' || valueType === 'number',
    )
    .slice(0, MAX_FIELD_COUNT_PER_SOURCE)
    .map(({ path }) => {
      const key = path.at(-1) ?? name;
      const label =
        category === 'trigger'
          ? key
          : `${truncateText(name, MAX_SOURCE_NAME_LENGTH)}.${key}`;
      return createSuggestion(path, label, key);
    });
}

/** An empty `path` is a variable. */
function isResultPath(path: Path): boolean {
  return path.length === 0 || RESULT_KEYS.includes(formatPath(path));
}

/** Lists the likeliest upstream outputs, nearest source first. */
export function listTokenSuggestions(
  sources: readonly TokenSource[],
): TokenSuggestion[] {
  return sources.flatMap(listSourceSuggestions).slice(0, MAX_SUGGESTION_COUNT);
}

/** Lists the nearest upstream output's `options` that `usedItems` lacks. */
export function listUpstreamOptions(
  sources: readonly TokenSource[],
  usedItems: readonly string[],
): string[] {
  const usedKeys = new Set(usedItems.map(normalizeText));
  const options = sources
    .flatMap(({ fields }) => fields)
    .find(field => field.options?.length)?.options;
  return (options ?? []).filter(option => !usedKeys.has(normalizeText(option)));
}
