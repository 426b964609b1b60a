import { z } from 'zod';
import {
  MAX_CODE_LENGTH,
  MAX_DOCUMENT_ID_LENGTH,
  MAX_FORM_FIELD_COUNT,
} from './limits';
import { MISSION_STATUSES } from './missionStatus';
import { isKnownTimeZone } from './zonedTime';

// Schemas of the documents that the console writes, with timestamps as epoch milliseconds.

/** Accepts an absent or null field and replaces it with `defaultValue`. */
export function withDefault(schema, defaultValue) {
  return schema.nullish().transform(value => value ?? defaultValue);
}

export const documentIdSchema = z
  .string()
  .max(MAX_DOCUMENT_ID_LENGTH)
  .regex(/^[^/]+$/);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

const optionalTextSchema = z
  .string()
  .nullish()
  .transform(text => text || null);

export const employerSchema = z.object({
  id: documentIdSchema,
  name: withDefault(z.string(), ''),
  timeZone: withDefault(z.string().refine(isKnownTimeZone), 'Europe/Paris'),
  language: withDefault(z.enum(['fr', 'en']), 'fr'),
  privacyContact: optionalTextSchema,
  positionRetentionDays: withDefault(z.int().positive(), 60),
  proofRetentionDays: withDefault(z.int().positive(), 365),
});

export const userSchema = z.object({
  id: documentIdSchema,
  role: z.enum(['driver', 'manager']),
  displayName: z.string(),
  employerId: documentIdSchema,
  badgeNumber: optionalTextSchema,
  badgePhotoUrl: optionalTextSchema,
  badgeValidUntil: withDefault(z.iso.date(), null),
  vehicleProfile: withDefault(z.enum(['car', 'truck']), 'car'),
  truckHeightM: withDefault(z.number(), null),
  truckWeightT: withDefault(z.number(), null),
  disabled: withDefault(z.boolean(), false),
  hasInitialPassword: withDefault(z.boolean(), false),
});

export const missionSchema = z.object({
  id: documentIdSchema,
  driverId: documentIdSchema,
  date: z.iso.date(),
  sequence: z.int(),
  customerName: z.string(),
  customerPhone: optionalTextSchema,
  address: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  slotStart: z.number(),
  slotEnd: z.number(),
  instructions: withDefault(z.string(), ''),
  formTemplateId: optionalTextSchema.pipe(documentIdSchema.nullable()),
  signatureRequired: withDefault(z.boolean(), false),
  status: z.enum(MISSION_STATUSES),
  statusReason: optionalTextSchema,
  trackingToken: optionalTextSchema,
  deleted: withDefault(z.boolean(), false),
  updatedAt: z.number(),
});

export const expectedItemSchema = z.object({
  id: documentIdSchema,
  missionId: documentIdSchema,
  code: z.string().min(1).max(MAX_CODE_LENGTH),
  label: withDefault(z.string(), ''),
  scannedAt: withDefault(z.number(), null),
  extra: withDefault(z.boolean(), false),
});

// `type` is any string, so that a field type from a newer console does not reject the template.
const formFieldSchema = z.object({
  key: z.string().min(1),
  label: z.string(),
  type: z.string(),
  required: withDefault(z.boolean(), false),
  options: withDefault(z.array(z.string()), []),
});

export const formTemplateSchema = z.object({
  id: documentIdSchema,
  name: z.string(),
  version: z.int(),
  fields: z.array(formFieldSchema).max(MAX_FORM_FIELD_COUNT),
});
