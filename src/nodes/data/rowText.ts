import { formatValue, type JsonObject } from '../../model/json';
import { isBlankValue } from '../../storage/tables/tableTotals';

/** Formats a row's values as one line, such as "amount: 42.5, shop: Cafe". */
export function formatRowValues(values: JsonObject): string {
  return Object.entries(values)
    .filter(([, value]) => !isBlankValue(value))
    .map(([name, value]) => `${name}: ${formatValue(value)}`)
    .join(', ')
    .replace(/\s+/g, ' ');
}
