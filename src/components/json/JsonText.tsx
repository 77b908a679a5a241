import type { ReactElement } from 'react';
import type { JsonValue } from '../../model/json';
import type { Path } from '../../model/path';
import { truncateText } from '../../model/text';
import type { Tone } from '../../theme';
import { AppText } from '../shared';

const MAX_KEY_LENGTH = 100;

function getValueTone(value: JsonValue): Tone {
  switch (typeof value) {
    case 'string':
      return 'device';
    case 'number':
      return 'success';
    case 'boolean':
      return 'logic';
    default:
      return 'muted';
  }
}

/** The last key of `path` and a colon, as spans; nothing for the root. */
export function JsonKey({ path }: { path: Path }): ReactElement | null {
  const key = path.at(-1);
  return key === undefined ? null : (
    <>
      <AppText variant="mono" tone="web">
        {truncateText(key, MAX_KEY_LENGTH) || '""'}
      </AppText>
      {': '}
    </>
  );
}

interface JsonLiteralProps {
  /** A value without entries. */
  value: JsonValue;
  maxLength: number;
}

/** A span in the color of the value's type. */
export function JsonLiteral({
  value,
  maxLength,
}: JsonLiteralProps): ReactElement {
  return (
    <AppText variant="mono" tone={getValueTone(value)}>
      {typeof value === 'string'
        ? `"${truncateText(value, maxLength)}"`
        : JSON.stringify(value)}
    </AppText>
  );
}
