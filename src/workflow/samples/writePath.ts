import { isJsonObject, type JsonValue } from '../../model/json';
import { readPath, type Path } from '../../model/path';

/** Returns a copy of `root` with `value` at `path`, creating missing parents as objects. */
export function writePath(
  root: JsonValue | undefined,
  path: Path,
  value: JsonValue,
): JsonValue {
  const [key, ...remainingPath] = path;
  if (key === undefined) {
    return value;
  }
  const child = writePath(readPath(root, [key]), remainingPath, value);
  if (Array.isArray(root) && Object.hasOwn(root, key) && key !== 'length') {
    return root.map((item, index) => (String(index) === key ? child : item));
  }
  const isContainer = isJsonObject(root) || Array.isArray(root);
  return {
    ...Object.fromEntries(isContainer ? Object.entries(root) : []),
    [key]: child,
  };
}
