import type { ParseKeys } from 'i18next';
import { t } from './index';
import { toAppError } from '../model/appError';

/** Returns the text that the user reads for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const { code, parameters } = toAppError(error);
  const key = code.replace('.', '.errors.') as ParseKeys;
  return t(key, { replace: parameters, defaultValue: code });
}
