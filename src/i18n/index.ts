import { createInstance } from 'i18next';
import { englishTranslation } from './resources';

/** The React-free instance, so that headless services can translate too. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: englishTranslation } },
  // React Native renders no markup, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
