import { t } from '../i18n';
import { NOW_KEY, SECRETS_KEY } from '../model/template';
import { normalizeText } from '../model/text';
import { getNameLengthProblem } from '../i18n/nameLength';

/** Returns why a token cannot start with `name`, or `null` if it can. */
export function getTokenNameProblem(name: string): string | null {
  const lengthProblem = getNameLengthProblem(name);
  if (lengthProblem) {
    return lengthProblem;
  }
  const key = normalizeText(name);
  if (/[.{}[\]]/.test(key)) {
    return t('validation.nameCharacters');
  }
  return key === NOW_KEY || key === SECRETS_KEY
    ? t('validation.nameReserved', { name: key })
    : null;
}
