import 'i18next';
import type { englishTranslation } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTranslation };
  }
}
