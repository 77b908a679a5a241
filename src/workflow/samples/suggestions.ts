import { formatToken } from '../../model/template';
import { normalizeText } from '../../model/text';
import type { NodeCategory } from '../../nodes/definition';
import { formatTemplateSummary } from '../../nodes/summaryText';
import type { TokenSource } from './tokenSources';

const MAX_SUGGESTION_COUNT = 5;
const MAX_FIELD_COUNT_PER_SOURCE = 2;

export interface TokenSuggestion {
  token: string;
  /** The shortest text that tells it from the other suggestions. */
  label: string;
  /** The source's name and the field's, such as "Alert text". */
  fullLabel: string;
  category: NodeCategory | null;
}

/** Suggests texts and numbers, and a list or an object only as the source's main output. */
function listSourceSuggestions(source: TokenSource): TokenSuggestion[] {
  return source.fields
    .filter(({ valueType }, index) =>
      index === 0
        ? valueType !== 'boolean'
        : valueType === 'text' || valueType === 'number',
    )
    .slice(0, MAX_FIELD_COUNT_PER_SOURCE)
    .map(({ path }) => {
      const token = formatToken(source.name, path);
      const fullLabel = formatTemplateSummary(token);
      const label = fullLabel === source.name ? fullLabel : path.at(-1);
      const { category } = source;
      return { token, label: label ?? fullLabel, fullLabel, category };
    });
}

/** Lists the likeliest upstream outputs, nearest source first. */
export function listTokenSuggestions(
  sources: readonly TokenSource[],
): TokenSuggestion[] {
  const suggestions = sources
    .flatMap(listSourceSuggestions)
    .slice(0, MAX_SUGGESTION_COUNT);
  return suggestions.map(suggestion =>
    suggestions.some(
      other => other !== suggestion && other.label === suggestion.label,
    )
      ? { ...suggestion, label: suggestion.fullLabel }
      : suggestion,
  );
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
