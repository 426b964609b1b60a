// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en.json';
import fr from './fr.json';

export function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    // React renders every string as text.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
