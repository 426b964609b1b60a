import { getAuth } from 'firebase-admin/auth';
import mapValues from 'lodash/mapValues';
import { assertEmployerExists, createEmployer } from './employerRecords';
import { assertNoIssues } from './importIssues';
import { createOptionError } from './optionError';
import { createUser, createUsers, planUserCreations } from './userCreation';
import { readUserFile } from './userFile';
import { normalizeField, parseUserInput } from './userInput';
import { findUserRecord, listUsers } from './userRecords';

const PROGRESS_INTERVAL = 50;

function printRows(rows, { json: printsJson }) {
  if (printsJson) {
    console.log(JSON.stringify(rows));
  } else if (rows.length === 0) {
    console.log('No users.');
  } else {
    console.table(rows);
  }
}

export async function runCreateEmployer(options) {
  console.log(`Created employer ${await createEmployer(options)}`);
}

export async function runCreateUser({ employer: employerId, ...options }) {
  const { user, issues } = parseUserInput(
    mapValues({ ...options, employerId }, normalizeField),
  );
  if (issues.length > 0) {
    throw createOptionError(issues);
  }
  await assertEmployerExists(user.employerId);
  const [plan] = await planUserCreations([user]);
  if (plan.conflict) {
    throw createOptionError([plan.conflict]);
  }
  if (plan.exists) {
    throw new Error(`The user already exists: email=${user.email}`);
  }
  console.log(`Created user ${await createUser(plan)}`);
}

export async function runImportUsers(filePath, options) {
  const { rows, ignoredHeadings } = await readUserFile(
    filePath,
    options.employer,
  );
  if (ignoredHeadings.length > 0) {
    console.error(`Columns not imported: ${ignoredHeadings.join(', ')}`);
  }
  const users = rows.map(row => row.user);
  if (options.dryRun) {
    printRows(users, options);
    return;
  }

  await assertEmployerExists(options.employer);
  const plans = await planUserCreations(users);
  assertNoIssues(
    plans.flatMap(({ conflict }, index) =>
      conflict ? [{ rowNumber: rows[index].rowNumber, ...conflict }] : [],
    ),
  );

  const newPlans = plans.filter(plan => !plan.exists);
  await createUsers(newPlans, createdCount => {
    if (createdCount % PROGRESS_INTERVAL === 0) {
      console.error(`${createdCount}/${newPlans.length} users created`);
    }
  });
  const createdCount = newPlans.length;
  const skippedCount = plans.length - createdCount;
  console.log(
    options.json
      ? JSON.stringify({ createdCount, skippedCount })
      : `Users created: ${createdCount}. Already present and left unchanged: ${skippedCount}.`,
  );
}

export async function runListUsers(options) {
  const users = await listUsers(options.employer);
  if (users.length === 0) {
    await assertEmployerExists(options.employer);
  }
  printRows(users, options);
}

export async function runResendCredentials(emailOrId) {
  const snapshot = await findUserRecord(emailOrId);
  if (snapshot.get('disabled')) {
    throw new Error(
      `The user is disabled; run enable-user first: user=${emailOrId}`,
    );
  }
  await snapshot.ref.update({ credentialsRequested: true });
  console.log(`Requested a new password and login e-mail for ${emailOrId}`);
}

export async function runSetDisabled(emailOrId, disabled) {
  const snapshot = await findUserRecord(emailOrId);
  await snapshot.ref.update({ disabled });
  // `provisionAccount` does not enable a user who was disabled in Auth only.
  await getAuth().updateUser(snapshot.id, { disabled });
  console.log(`${disabled ? 'Disabled' : 'Enabled'} ${emailOrId}`);
}
