import { createInstance, type ParseKeys, type TOptions } from 'i18next';
import { englishTranslation } from './resources';

/** The React-free instance, so that headless services can translate too. */
const i18n = createInstance();

void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: englishTranslation } },
  // React Native renders no markup, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

const textsByKey = new Map<ParseKeys, string>();

/** Caches each text without options, since validation asks for thousands per edit. */
export const t = ((key: ParseKeys, options?: TOptions) => {
  if (options) {
    return i18n.t(key, options);
  }
  let text = textsByKey.get(key);
  if (text === undefined) {
    text = i18n.t(key);
    textsByKey.set(key, text);
  }
  return text;
}) as typeof i18n.t;
