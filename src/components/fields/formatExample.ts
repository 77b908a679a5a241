import { t } from '../../i18n';

/** Marks `example` as one, so that a placeholder does not read as an entered value. */
export function formatExample(example: string): string {
  return t('forms.example', { example });
}
