import {
  generateEmailAddress,
  waitForNextAuthSecond,
} from '../helpers/accountFixtures';
import { runAdminCommand } from '../helpers/adminCommand';
import {
  createDriverDay,
  createEmployer,
  createUser,
  listDriverDocuments,
} from '../helpers/emulatorFixtures';
import {
  readPassword,
  readResetUrl,
  submitResetLink,
  waitForEmail,
} from '../helpers/mailInbox';
import {
  expireSession,
  fillPasswordChange,
  throttleSignIn,
} from './pages/accountPages';
import { goBack, openMission, pressStatuses } from './pages/missionPages';
import { openPhone } from './pages/phone';

const NEW_PASSWORD = 'quatre mots de passe';

test('a driver created with the command line replaces the e-mailed password and signs in again', async () => {
  const employer = await createEmployer();
  const email = generateEmailAddress();
  await runAdminCommand([
    'create-user',
    '--employer',
    employer.id,
    '--email',
    email,
    '--display-name',
    'Léa Martin',
  ]);
  const initialPassword = readPassword(await waitForEmail(email));
  const phone = await openPhone();
  await phone.signIn({ email, password: initialPassword });
  await waitForNextAuthSecond({ email });

  await phone.pressButton('Choose a password');
  await fillPasswordChange(phone, {
    initialPassword,
    newPassword: NEW_PASSWORD,
  });
  await phone.pressButton('Save password');
  await phone.showsText('Your password has been changed.');
  await phone.openTab('Settings');
  await phone.pressButton('Sign out');
  await phone.showsText(phone.t('signOut.title'));
  await phone.pressButton('Sign out');
  await phone.signIn({ email, password: NEW_PASSWORD });

  expect(await phone.showsText('No missions today')).toBe(true);
  expect(await phone.getButton('Choose a password').count()).toBe(0);
});

test('too many attempts lead to a reset link for the typed address', async () => {
  const user = await createUser(await createEmployer());
  const phone = await openPhone();
  await throttleSignIn(phone);
  await phone.submitSignIn(user);

  await phone.pressButton('Reset my password');
  await phone.pressButton('Send the link');

  expect(await phone.showsText('Check your e-mail')).toBe(true);
  expect(readResetUrl(await waitForEmail(user.email))).toContain('oobCode=');
});

test('a driver whose session expired resets the password and loses no work', async () => {
  const { driver, missions } = await createDriverDay();
  const phone = await openPhone();
  await phone.signIn(driver);
  await expireSession(phone);
  await openMission(phone, missions[0]);
  await pressStatuses(phone, 'arrived');
  await goBack(phone);

  await phone.pressButton('Enter your password');
  await phone.pressButton('Forgot your password?');
  await submitResetLink(await waitForEmail(driver.email), NEW_PASSWORD);
  await phone.getField('Password').fill(NEW_PASSWORD);
  await phone.pressButton('Sign in');

  await phone.showsText('Synced');
  expect(await listDriverDocuments('statusEvents', driver)).toMatchObject([
    { to: 'arrived' },
  ]);
});
