import { parseTemplate } from '../../model/template';

export interface TextSelection {
  start: number;
  end: number;
}

/** Returns the range of the token that strictly contains `offset`. */
function findEnclosingToken(
  template: string,
  offset: number,
): TextSelection | null {
  let start = 0;
  for (const part of parseTemplate(template)) {
    const isToken = typeof part !== 'string';
    const end = start + (isToken ? part.source : part).length;
    if (isToken && start < offset && offset < end) {
      return { start, end };
    }
    start = end;
  }
  return null;
}

/**
 * Replaces `selection` with `token`, or appends it when `selection` is `null`.
 * Never splits a token: a cursor inside one moves behind it, and a selection grows to cover it.
 */
export function insertToken(
  template: string,
  selection: TextSelection | null,
  token: string,
): { text: string; cursorOffset: number } {
  const offsets = [selection?.start, selection?.end].map(offset =>
    Math.min(offset ?? template.length, template.length),
  );
  const firstOffset = Math.min(...offsets);
  const lastOffset = Math.max(...offsets);
  const end = findEnclosingToken(template, lastOffset)?.end ?? lastOffset;
  const start =
    firstOffset === lastOffset
      ? end
      : (findEnclosingToken(template, firstOffset)?.start ?? firstOffset);
  return {
    text: template.slice(0, start) + token + template.slice(end),
    cursorOffset: start + token.length,
  };
}
