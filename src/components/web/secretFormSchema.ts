import { z } from 'zod';
import { t } from '../../i18n';
import { parseSecretHost } from '../../model/secret';
import { normalizeText } from '../../model/text';
import { getTokenNameProblem } from '../../nodes/tokenName';

const MAX_VALUE_LENGTH = 8000;

function getNameProblem(
  name: string,
  usedNames: readonly string[],
): string | null {
  return usedNames.map(normalizeText).includes(normalizeText(name))
    ? t('web.secrets.nameInUse')
    : getTokenNameProblem(name);
}

export interface SecretDraft {
  name: string;
  host: string;
  value: string;
}

/** @param usedNames The names of the other secrets, or `null` when the name is not editable. */
export function createSecretFormSchema(
  usedNames: readonly string[] | null,
): z.ZodType<SecretDraft, SecretDraft> {
  return z.object({
    name: z
      .string()
      .trim()
      .superRefine((name, context) => {
        const problem = usedNames && getNameProblem(name, usedNames);
        if (problem) {
          context.addIssue(problem);
        }
      }),
    host: z
      .string()
      .transform(text => parseSecretHost(text) ?? '')
      .refine(Boolean, t('web.secrets.hostInvalid')),
    value: z
      .string()
      .trim()
      .min(1, t('web.secrets.valueRequired'))
      .max(
        MAX_VALUE_LENGTH,
        t('validation.nameTooLong', { limit: MAX_VALUE_LENGTH }),
      ),
  });
}
