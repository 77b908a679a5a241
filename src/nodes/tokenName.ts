import { t } from '../i18n';
import { MAX_NAME_LENGTH } from '../model/limits';
import { NOW_KEY, SECRETS_KEY } from '../model/template';
import { normalizeText } from '../model/text';

/** Returns why a token cannot start with `name`, or `null` if it can. */
export function getTokenNameProblem(name: string): string | null {
  const key = normalizeText(name);
  if (key === '') {
    return t('validation.nameRequired');
  }
  if (name.trim().length > MAX_NAME_LENGTH) {
    return t('validation.nameTooLong', { limit: MAX_NAME_LENGTH });
  }
  if (/[.{}[\]]/.test(key)) {
    return t('validation.nameCharacters');
  }
  return key === NOW_KEY || key === SECRETS_KEY
    ? t('validation.nameReserved', { name: key })
    : null;
}
