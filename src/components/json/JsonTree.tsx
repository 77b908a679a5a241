// SCAFFOLD: the owner replaces this body and keeps the exported names.
import type { ReactNode } from 'react';
import type { JsonValue } from '../../model/json';
import type { Path } from '../../model/path';

export function JsonTree(_props: {
  value: JsonValue;
  /** Makes each value tappable, for the token picker and the JSON path picker. */ onSelectPath?(
    path: Path,
  ): void;
}): ReactNode {
  return null;
}
