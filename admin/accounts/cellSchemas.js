import moment from 'moment';
import 'moment/locale/fr';
import { z } from 'zod';

// Schemas that parse the text of one cell, as people type it and spreadsheets save it.

const MAX_TEXT_LENGTH = 200;
const DATE_LOCALES = ['en', 'fr'];
const DATE_SERIAL_EPOCH = '1899-12-30';
const DATE_FORMATS = ['YYYY M D', 'D M YYYY', 'D MMM YYYY', 'D MMMM YYYY'];

/** Turns "01/02/2028 00:00" into "1 2 2028". A spreadsheet may append midnight to a date. */
function normalizeDate(text) {
  return text
    .replace(/ 00:00(:00)?$/, '')
    .replace(/[/-]|\.(?=\d)/g, ' ')
    .replace(/\b0(?=\d)/g, '');
}

/** Returns a moment, or undefined when `text` is not a date. */
function parseDate(text) {
  // A date cell that has lost its format is saved as a count of days.
  if (/^\d{5}$/.test(text)) {
    return moment.utc(DATE_SERIAL_EPOCH).add(Number(text), 'days');
  }
  return DATE_LOCALES.map(locale =>
    moment.utc(normalizeDate(text), DATE_FORMATS, locale, true),
  ).find(date => date.isValid());
}

export const dateSchema = z
  .string()
  .transform(text => parseDate(text)?.format('YYYY-MM-DD'))
  .pipe(
    z.string('expected a date such as 2027-12-31 or, day first, 31/12/2027'),
  );

const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, `expected at most ${MAX_TEXT_LENGTH} characters`)
  .refine(text => !/[\p{Cc}\uFFFD]/u.test(text), {
    error:
      'has unreadable characters; remove them, or save the file as CSV UTF-8',
    abort: true,
  });

// A symbol, or an accented capital inside a lower-case word.
const INVALID_NAME_PATTERN =
  /[^\p{L}\p{M}\p{Zs}\p{Pd}\p{ASCII}’«»]|\p{Ll}(?![A-Z])\p{Lu}|\p{L}(?![A-Z])\p{Lu}\p{Ll}/u;

export const personNameSchema = textSchema.refine(
  text => !INVALID_NAME_PATTERN.test(text),
  'has a character that is not part of a name; correct it, or save the file as CSV UTF-8',
);

export const badgeNumberSchema = textSchema.refine(
  text => !/^\d([.,]\d+)?E\+\d+$/i.test(text),
  'the spreadsheet rounded this number; format the column as text',
);

export function createChoiceSchema(choices) {
  return z
    .string()
    .normalize('NFKC')
    .transform(text => text.toLowerCase().replace(/\.$/, ''))
    .pipe(z.enum(choices, `expected ${choices.join(' or ')}`));
}

/** The number may have a decimal comma, and be followed by `unit`. */
export function createMeasureSchema(numberSchema, unit) {
  return z
    .string()
    .normalize('NFKC')
    .regex(
      new RegExp(`^\\d+([.,]\\d+)?(e[+-]\\d+)?( ?${unit})?$`, 'i'),
      'expected a number such as 3,5',
    )
    .transform(text => Number.parseFloat(text.replace(',', '.')))
    .pipe(numberSchema);
}
