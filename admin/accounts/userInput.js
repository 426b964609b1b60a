import moment from 'moment';
import { z } from 'zod';
import { truckSchema } from '../../functions/src/routing/vehicle';
import { emailSchema } from '../../src/Domain/credentials';
import { documentIdSchema } from '../../src/Domain/documentSchemas';

const MAX_TEXT_LENGTH = 200;
const MAX_USER_ID_LENGTH = 128;

// A spreadsheet may append midnight to a date.
const DATE_FORMATS = [
  'YYYY-MM-DD',
  'YYYY/MM/DD',
  'DD/MM/YYYY',
  'D/MM/YYYY',
  'D/M/YYYY',
  'DD-MM-YYYY',
  'DD.MM.YYYY',
].flatMap(format => [format, `${format} [00:00]`, `${format} [00:00:00]`]);

// Control characters, lost bytes, and the accents of a Mac Roman file ("LŽa", "JŽr™me").
const CORRUPT_TEXT_PATTERN =
  /[\p{Cc}\uFFFDƒ•™‰]|\p{Ll}Ž|\p{L}[Ž”]\p{Ll}|\p{Ll}‘l/u;

const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, `expected at most ${MAX_TEXT_LENGTH} characters`)
  .refine(
    text => !CORRUPT_TEXT_PATTERN.test(text),
    'has unreadable characters; save the file as CSV UTF-8',
  );

const badgeNumberSchema = textSchema.refine(
  text => !/^\d([.,]\d+)?E\+\d+$/i.test(text),
  'the spreadsheet rounded this number; format the column as text',
);

const dateSchema = z
  .string()
  .transform(text => moment.utc(text, DATE_FORMATS, true))
  .refine(
    date => date.isValid(),
    'expected a date such as 2027-12-31 or 31/12/2027',
  )
  .transform(date => date.format('YYYY-MM-DD'));

function createChoiceSchema(choices) {
  return z
    .string()
    .toLowerCase()
    .pipe(z.enum(choices, `expected ${choices.join(' or ')}`));
}

function createMeasureSchema(numberSchema) {
  return z
    .string()
    .regex(/^\d+([.,]\d+)?(e[+-]\d+)?$/i, 'expected a number such as 3,5')
    .transform(text => Number(text.replace(',', '.')))
    .pipe(numberSchema);
}

const userInputSchema = z.object({
  id: documentIdSchema.max(MAX_USER_ID_LENGTH).optional(),
  email: emailSchema,
  role: createChoiceSchema(['driver', 'manager']).default('driver'),
  displayName: textSchema,
  employerId: documentIdSchema,
  badgeNumber: badgeNumberSchema.default(null),
  badgePhotoUrl: z
    .url({ protocol: /^https$/, error: 'expected an https URL' })
    .default(null),
  badgeValidUntil: dateSchema.default(null),
  vehicleProfile: createChoiceSchema(['car', 'truck']).default('car'),
  truckHeightM: createMeasureSchema(truckSchema.shape.heightM).default(null),
  truckWeightT: createMeasureSchema(truckSchema.shape.weightT).default(null),
});

export const USER_FIELD_NAMES = Object.keys(userInputSchema.shape);

/**
 * Parses a user from the text of each field, undefined where it is empty.
 * Returns `{ user, issues }`; an issue is `{ fieldName, value, message }`.
 */
export function parseUserInput(fields) {
  const { data: user, error } = userInputSchema.safeParse(fields);
  const issues = (error?.issues ?? []).map(
    ({ path: [fieldName], message }) => ({
      fieldName,
      value: fields[fieldName] ?? '',
      message: fields[fieldName] ? message : 'a value is required',
    }),
  );
  return { user, issues };
}

/** Collapses white space and composes accents. Returns undefined for blank text. */
export function normalizeField(text) {
  return text?.normalize().replace(/\s+/g, ' ').trim() || undefined;
}
