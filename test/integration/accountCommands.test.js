import { randomUUID } from 'node:crypto';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import {
  createConsoleUser,
  fetchAuthUser,
  generateEmailAddress,
  signInWithPassword,
} from '../helpers/accountFixtures';
import { runAdminCommand } from '../helpers/adminCommand';
import {
  createEmployer,
  createUser,
  getServerDocument,
} from '../helpers/emulatorFixtures';
import {
  listInboxEmails,
  readPassword,
  waitForEmail,
} from '../helpers/mailInbox';
import { createTemporaryFile } from '../helpers/temporaryFile';
import { waitUntil } from '../helpers/waitUntil';

async function importAddresses(employer, addresses) {
  const lines = [
    'email;displayName',
    ...addresses.map(address => `${address};Léa Martin`),
  ];
  const filePath = await createTemporaryFile('users.csv', lines.join('\n'));
  return runAdminCommand([
    'import-users',
    filePath,
    '--employer',
    employer.id,
    '--json',
  ]);
}

test('create-employer writes the employer with its defaults', async () => {
  const id = randomUUID();

  await runAdminCommand([
    'create-employer',
    '--id',
    id,
    '--name',
    'Coursiers du Rhône',
  ]);

  expect(await getServerDocument('employers', id)).toMatchObject({
    name: 'Coursiers du Rhône',
    timeZone: 'Europe/Paris',
    language: 'fr',
  });
});

test('a command without GCLOUD_PROJECT fails and names the variable', async () => {
  const result = await runAdminCommand(['list-users', '--employer', 'any'], {
    variables: { GCLOUD_PROJECT: '' },
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Set GCLOUD_PROJECT'),
  });
});

describe('import-users', () => {
  test('prints one JSON array in a dry run, without a backend', async () => {
    const { stdout } = await runAdminCommand(
      [
        'import-users',
        'dev/seed/sampleUsers.csv',
        '--employer',
        'any',
        '--dry-run',
        '--json',
      ],
      { variables: { GCLOUD_PROJECT: '' } },
    );

    expect(JSON.parse(stdout).map(user => user.displayName)).toEqual([
      'Chloé Lecœur',
      'François N’Diaye',
      'Anaïs Lefèvre',
    ]);
  });

  test('creates and sends nothing twice', async () => {
    const employer = await createEmployer();
    const address = generateEmailAddress();
    await importAddresses(employer, [address]);
    await waitForEmail(address);

    const { stdout } = await importAddresses(employer, [address]);

    expect(JSON.parse(stdout)).toEqual({ createdCount: 0, skippedCount: 1 });
    expect(await listInboxEmails(address)).toHaveLength(1);
  });

  test('completes a user whom an interrupted run left without a record', async () => {
    const employer = await createEmployer();
    const { uid, email } = await connectAdminApp().auth.createUser({
      email: generateEmailAddress(),
    });

    await importAddresses(employer, [email]);

    expect(await getServerDocument('users', uid)).toMatchObject({
      employerId: employer.id,
    });
  });

  test('refuses an address whose login has a password and no record', async () => {
    const { email } = await connectAdminApp().auth.createUser({
      email: generateEmailAddress(),
      password: TEST_PASSWORD,
    });

    const result = await importAddresses(await createEmployer(), [email]);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('run erase-user first'),
    });
  });

  test('creates nobody when one address belongs to another employer', async () => {
    const otherUser = await createUser(await createEmployer());
    const address = generateEmailAddress();

    const result = await importAddresses(await createEmployer(), [
      address,
      otherUser.email,
    ]);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(
        `row 3, column email, value "${otherUser.email}"`,
      ),
    });
    await expect(
      connectAdminApp().auth.getUserByEmail(address),
    ).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('refuses an unknown employer', async () => {
    const result = await importAddresses({ id: 'misspelt' }, [
      generateEmailAddress(),
    ]);

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('employerId=misspelt'),
    });
  });
});

test('list-users shows the delivery state', async () => {
  const employer = await createEmployer();
  const user = await createConsoleUser(employer);
  await waitUntil(
    async () =>
      (await getServerDocument('emailDeliveries', `${user.id}-credentials`))
        ?.sentAt,
  );

  const { stdout } = await runAdminCommand([
    'list-users',
    '--employer',
    employer.id,
    '--json',
  ]);

  expect(JSON.parse(stdout)).toMatchObject([
    { email: user.email, deliveryState: 'sent' },
  ]);
});

test('resend-credentials sends a working password', async () => {
  const user = await createUser(await createEmployer());

  await runAdminCommand(['resend-credentials', user.email]);

  const password = readPassword(await waitForEmail(user.email));
  await expect(signInWithPassword(user, password)).resolves.toBeDefined();
});

test.each([
  ['disable-user', true],
  ['enable-user', false],
])('%s sets disabled to %s', async (commandName, disabled) => {
  const user = await createUser(await createEmployer(), {
    disabled: !disabled,
  });

  await runAdminCommand([commandName, user.id]);

  expect(await getServerDocument('users', user.id)).toMatchObject({ disabled });
});

test('enable-user enables a user who was disabled in Auth only', async () => {
  const user = await createUser(await createEmployer());
  await connectAdminApp().auth.updateUser(user.id, { disabled: true });

  await runAdminCommand(['enable-user', user.id]);

  expect((await fetchAuthUser(user)).disabled).toBe(false);
});
