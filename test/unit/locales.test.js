import en from '../../src/Locales/en.json';
import fr from '../../src/Locales/fr.json';

function flattenTranslations(translations, keyPrefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenTranslations(value, `${keyPrefix}${key}.`),
  );
}

function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    flattenTranslations(translations).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}/g) ?? []).sort(),
    ]),
  );
}

test('English and French have the same keys, with the same placeholders', () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

test('French never breaks a line before double punctuation', () => {
  const breakableEntries = flattenTranslations(fr).filter(([, text]) =>
    / [:;?!»]|« /.test(text),
  );

  expect(breakableEntries).toEqual([]);
});
