import { z } from 'zod';

/** Text with tokens. A file may hold a bare number or boolean in its place. */
export const operandSchema = z.preprocess(
  value =>
    typeof value === 'number' || typeof value === 'boolean'
      ? String(value)
      : value,
  z.string(),
);
