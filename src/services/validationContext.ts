import { memoizeByIdentity } from '../model/memoize';
import type { Secret } from '../model/secret';
import type { ValidationContext } from '../nodes/definition';

/** The result keeps its identity while `secrets` does, so validation stays cached. */
export const createValidationContext = memoizeByIdentity(
  (secrets: readonly Secret[]): ValidationContext => ({
    secrets,
  }),
);
