import { connectAdminApp } from '../../../dev/backend/adminApp';
import { buildMission } from '../../../dev/seed/builders';
import { saveMissions } from '../../../dev/seed/consoleWrites';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import {
  expireSession,
  fillPasswordChange,
  throttleSignIn,
} from '../../e2e/pages/accountPages';
import {
  createConsoleUser,
  generateEmailAddress,
  getUserReference,
} from '../../helpers/accountFixtures';
import { createEmulatorServices } from '../../helpers/emulatorApp';
import { createEmployer, createUser } from '../../helpers/emulatorFixtures';
import {
  fetchEmailHtml,
  readPassword,
  waitForEmail,
} from '../../helpers/mailInbox';
import { createWorkingDay } from '../workingDay';

const EMAIL_VIEWPORT_HEIGHT = 920;

export async function captureRefusedSignIns({ phone, capture }) {
  const { t } = phone;
  const disabledUser = await createUser(await createEmployer(), {
    disabled: true,
  });
  await phone.submitSignIn(disabledUser);
  await phone.showsText(t('errors.accountDisabled'));
  await capture('sign-in-disabled-account');

  const email = generateEmailAddress();
  await connectAdminApp().auth.createUser({ email, password: TEST_PASSWORD });
  await phone.pressButton(t('signIn.changeAccount'));
  await phone.submitSignIn({ email });
  await phone.showsText(t('errors.accountIncomplete'));
  await capture('sign-in-no-role');

  await throttleSignIn(phone);
  await phone.pressButton(t('signIn.changeAccount'));
  await phone.submitSignIn({ email });
  await phone.showsText(t('errors.tooManyAttempts'));
  await capture('sign-in-too-many-attempts');

  await phone.pressButton(t('signIn.resetPassword'));
  await capture('forgotten-password');
  await phone.pressButton(t('forgotPassword.submit'));
  await phone.showsText(t('forgotPassword.sentTitle'));
  await capture('forgotten-password-sent');
}

export async function captureLostAccess({ phone, capture }) {
  const { t } = phone;
  const { driver } = await createWorkingDay();
  await phone.signIn(driver);
  await expireSession(phone);
  await capture('session-expired-banner');
  await phone.pressButton(t('access.enterPassword'));
  await phone.getField(t('signIn.password')).fill(TEST_PASSWORD);
  await capture('session-expired-sheet');
  await phone.pressButton(t('forgotPassword.link'));
  await phone.showsText(t('forgotPassword.sentTitle'));
  await capture('session-expired-link-sent');

  await phone.pressButton(t('signIn.submit'));
  await phone
    .getText(t('access.sessionExpired.title'))
    .waitFor({ state: 'hidden' });
  await getUserReference(driver).update({ disabled: true });
  await phone.pressButton(t('common.refresh'));
  await phone.showsText(t('access.accountDisabled.title'));
  await capture('today-disabled-account');
}

export async function capturePasswordChange({ phone, capture }) {
  const { t } = phone;
  const employer = await createEmployer();
  const driver = await createConsoleUser(employer);
  await saveMissions(
    [1, 2, 3].map(sequence => buildMission({ employer, driver, sequence })),
  );
  const initialPassword = readPassword(await waitForEmail(driver.email));
  await phone.signIn({ ...driver, password: initialPassword });
  await capture('today-choose-password');

  await phone.pressButton(t('passwordReminder.action'));
  await capture('change-password');
  await fillPasswordChange(phone, {
    initialPassword,
    newPassword: 'camion',
    confirmation: 'camio',
  });
  await phone.pressButton(t('changePassword.submit'));
  await capture('change-password-errors');
  await fillPasswordChange(phone, {
    initialPassword: 'wrong-password',
    newPassword: 'quatre mots de passe',
  });
  await phone.pressButton(t('changePassword.submit'));
  await phone.showsText(t('errors.wrongCurrentPassword'));
  await capture('change-password-refused');
}

export async function captureEmails({ phone, capture, variant }) {
  const user = await createConsoleUser(
    await createEmployer({ language: variant.language }),
  );
  const page = await phone.page
    .context()
    .browser()
    .newPage({
      colorScheme: variant.colorScheme,
      viewport: {
        width: phone.page.viewportSize().width,
        height: EMAIL_VIEWPORT_HEIGHT,
      },
      deviceScaleFactor: 2,
    });
  await page.setContent(await fetchEmailHtml(await waitForEmail(user.email)));
  await capture('email-login', { page });

  const { accountAPI } = await createEmulatorServices();
  await accountAPI.requestPasswordReset(user.email);
  await page.setContent(
    await fetchEmailHtml(await waitForEmail(user.email, { emailIndex: 1 })),
  );
  await capture('email-reset', { page });
}
