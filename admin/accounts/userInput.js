import { z } from 'zod';
import { truckSchema } from '../../functions/src/routing/vehicle';
import { emailSchema } from '../../src/Domain/credentials';
import { documentIdSchema } from '../../src/Domain/documentSchemas';
import {
  badgeNumberSchema,
  createChoiceSchema,
  createMeasureSchema,
  dateSchema,
  personNameSchema,
} from './cellSchemas';

const MAX_USER_ID_LENGTH = 128;
const EMPTY_VALUE_PATTERN = /^([-–—]?|n\/a)$/i;

const userInputSchema = z.object({
  id: documentIdSchema.max(MAX_USER_ID_LENGTH).optional(),
  email: emailSchema,
  role: createChoiceSchema(['driver', 'manager']).default('driver'),
  displayName: personNameSchema,
  employerId: documentIdSchema,
  badgeNumber: badgeNumberSchema.default(null),
  badgePhotoUrl: z
    .url({ protocol: /^https$/, error: 'expected an https URL' })
    .default(null),
  badgeValidUntil: dateSchema.default(null),
  vehicleProfile: createChoiceSchema(['car', 'truck']).default('car'),
  truckHeightM: createMeasureSchema(truckSchema.shape.heightM, 'm').default(
    null,
  ),
  truckWeightT: createMeasureSchema(truckSchema.shape.weightT, 't').default(
    null,
  ),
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

/** Collapses white space and composes accents. Returns undefined for blank text, a dash or "n/a". */
export function normalizeField(text) {
  const value = text.normalize().replace(/\s+/g, ' ').trim();
  return EMPTY_VALUE_PATTERN.test(value) ? undefined : value;
}
