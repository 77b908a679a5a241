import { isJsonObject, type JsonValue } from '../../model/json';
import type { OutputField } from '../../nodes/definition';

/** Orders the properties of `output` as in `fields`, so that a tree starts with the likeliest. */
export function sortOutput(
  output: JsonValue,
  fields: readonly OutputField[],
): JsonValue {
  if (!isJsonObject(output)) {
    return output;
  }
  const getRank = (key: string): number => {
    const index = fields.findIndex(({ path }) => path[0] === key);
    return index < 0 ? fields.length : index;
  };
  return Object.fromEntries(
    Object.entries(output).sort(
      ([first], [second]) => getRank(first) - getRank(second),
    ),
  );
}
