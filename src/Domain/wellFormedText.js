import cloneDeepWith from 'lodash/cloneDeepWith';

// Hermes has no String.prototype.toWellFormed. A pair matches first, so only a lone one has length 1.
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

function replaceInText(text) {
  return text.replace(SURROGATE_PATTERN, match =>
    match.length === 1 ? REPLACEMENT_CHARACTER : match,
  );
}

/**
 * Returns a deep copy of `record` whose strings can be encoded as UTF-8. A length limit that cuts
 * an emoji leaves a lone surrogate, which cannot.
 */
export function replaceLoneSurrogates(record) {
  return cloneDeepWith(record, value =>
    typeof value === 'string' ? replaceInText(value) : undefined,
  );
}
