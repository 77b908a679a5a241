import { t } from './index';
import { MAX_NAME_LENGTH } from '../model/limits';

/** Returns the error message if the trimmed `name` is empty or too long, or `null`. */
export function getNameLengthProblem(name: string): string | null {
  const { length } = name.trim();
  if (length === 0) {
    return t('validation.nameRequired');
  }
  return length > MAX_NAME_LENGTH
    ? t('validation.nameTooLong', { limit: MAX_NAME_LENGTH })
    : null;
}
