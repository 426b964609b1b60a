import { findBestLanguageTag } from 'react-native-localize';

export const locale = {
  getLanguage: () => findBestLanguageTag(['fr', 'en'])?.languageTag ?? 'fr',
};
