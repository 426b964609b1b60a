import deburr from 'lodash/deburr';

const WORD_SEPARATOR_PATTERN = /[\s'’,-]+/;

function normalizeText(text) {
  return deburr(text).toLowerCase();
}

/** Keeps the entries whose text contains every word of `query`, ignoring case and accents. */
export function filterByQuery(entries, query, getEntryText) {
  const queryWords = normalizeText(query).split(WORD_SEPARATOR_PATTERN);
  return entries.filter(entry => {
    const entryText = normalizeText(getEntryText(entry));
    return queryWords.every(word => entryText.includes(word));
  });
}
