import { getFirestore } from 'firebase-admin/firestore';
import omit from 'lodash/omit';
import { z } from 'zod';
import { employerSchema } from '../../src/Domain/documentSchemas';
import { isKnownTimeZone } from '../../src/Domain/zonedTime';
import { createOptionError } from './optionError';

const employerInputSchema = employerSchema.extend({
  name: z.string().trim().min(1, 'a value is required'),
  timeZone: z
    .string()
    .refine(isKnownTimeZone, 'expected a name such as Europe/Paris')
    .optional()
    .pipe(employerSchema.shape.timeZone),
});

function getEmployerCollection() {
  return getFirestore().collection('employers');
}

async function checkEmployerExists(employerId) {
  return (await getEmployerCollection().doc(employerId).get()).exists;
}

export async function assertEmployerExists(employerId) {
  if (!(await checkEmployerExists(employerId))) {
    throw new Error(
      `No such employer; check the id or run create-employer: employerId=${employerId}`,
    );
  }
}

/** Returns the id, which is generated unless `fields` has one. */
export async function createEmployer(fields) {
  const { data: employer, error } = employerInputSchema.safeParse({
    id: getEmployerCollection().doc().id,
    ...fields,
  });
  if (error) {
    throw createOptionError(
      error.issues.map(({ path: [fieldName], message }) => ({
        fieldName,
        value: fields[fieldName],
        message,
      })),
    );
  }
  if (await checkEmployerExists(employer.id)) {
    throw new Error(`The employer already exists: id=${employer.id}`);
  }
  await getEmployerCollection().doc(employer.id).create(omit(employer, 'id'));
  return employer.id;
}
