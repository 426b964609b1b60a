// A space is accepted only between groups of three digits, so that "12 5" is not read as 125.
const NUMBER_PATTERN = /^[+-]?(\d*|\d{1,3}(\s\d{3})+)([.,]\d*)?$/;

/** A double represents every decimal of up to 15 digits without changing a digit. */
const MAX_DIGIT_COUNT = 15;

/** Returns the number in `text`, or null unless it is exactly one. "," and "." are both decimal. */
export function parseNumberInput(text) {
  const trimmedText = text.trim().replace('−', '-');
  const digitCount = trimmedText.replace(/\D/g, '').length;
  if (
    digitCount === 0 ||
    digitCount > MAX_DIGIT_COUNT ||
    !NUMBER_PATTERN.test(trimmedText)
  ) {
    return null;
  }
  // `|| 0` turns -0 into 0.
  return Number(trimmedText.replace(/\s/g, '').replace(',', '.')) || 0;
}
