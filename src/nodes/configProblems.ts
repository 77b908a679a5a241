import type { ConfigProblem } from './definition';

/** Lists a problem for each field that has a message. */
export function listConfigProblems(
  messagesByField: Record<string, string | null | undefined>,
): ConfigProblem[] {
  return Object.entries(messagesByField).flatMap(([fieldName, message]) =>
    message ? [{ fieldName, message }] : [],
  );
}
