import { memoizeByIdentity } from '../model/memoize';
import type { ValidationContext } from '../nodes/definition';

/** The result keeps its identity while `secrets` does, so validation stays cached. */
export const createValidationContext = memoizeByIdentity(
  (secrets: readonly { name: string }[]): ValidationContext => ({
    secretNames: new Set(secrets.map(({ name }) => name)),
  }),
);
