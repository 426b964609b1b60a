import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { getAccount } from '../../src/Database/accountTable';
import { validatePasswordChange } from '../../src/Domain/credentials';
import { AppError } from '../../src/Domain/errors';
import { signInOnFakes } from '../helpers/fakeApp';

const NEW_PASSWORD = ' quatre mots de passe ';

async function signInWithInitialPassword() {
  const accountAPI = {
    setPassword: jest.fn(),
    refreshPasswordState: jest
      .fn()
      .mockResolvedValue({ hasInitialPassword: true }),
  };
  const app = await signInOnFakes({
    user: { hasInitialPassword: true },
    services: { accountAPI },
  });
  const changePassword = currentPassword =>
    app.controllers.account.changePassword({
      currentPassword,
      newPassword: NEW_PASSWORD,
    });
  return { ...app, accountAPI, changePassword };
}

test.each([
  ['currentPassword', 'required', ''],
  ['newPassword', 'tooShort', 'a'.repeat(11)],
  ['newPassword', null, 'a'.repeat(12)],
  ['newPassword', 'tooLong', 'a'.repeat(129)],
  ['newPassword', 'unchanged', 'the current password'],
  ['confirmation', 'mismatch', NEW_PASSWORD.trim()],
])('validates %s as %s', (fieldName, expectedErrorCode, value) => {
  const errors = validatePasswordChange({
    currentPassword: 'the current password',
    newPassword: NEW_PASSWORD,
    confirmation: NEW_PASSWORD,
    [fieldName]: value,
  });

  expect(errors[fieldName]).toBe(expectedErrorCode);
});

test('sends the new password untrimmed', async () => {
  const { accountAPI, changePassword } = await signInWithInitialPassword();

  await changePassword(TEST_PASSWORD);

  expect(accountAPI.setPassword).toHaveBeenCalledWith(NEW_PASSWORD);
});

test('changes nothing when the current password is wrong', async () => {
  const { accountAPI, changePassword } = await signInWithInitialPassword();

  await expect(changePassword('wrong')).rejects.toMatchObject({
    code: 'wrongCredentials',
  });

  expect(accountAPI.setPassword).not.toHaveBeenCalled();
});

test('stores that the initial password is replaced', async () => {
  const { accountAPI, backend, services, user, changePassword } =
    await signInWithInitialPassword();
  accountAPI.refreshPasswordState.mockImplementation(async () => {
    backend.setFailure('offline');
    return { hasInitialPassword: false };
  });

  await changePassword(TEST_PASSWORD);

  expect((await getAccount(services.database)).user).toMatchObject({
    id: user.id,
    hasInitialPassword: false,
  });
});

test('succeeds when the network is lost after the password has changed', async () => {
  const { accountAPI, changePassword } = await signInWithInitialPassword();
  accountAPI.refreshPasswordState.mockRejectedValue(
    new AppError('offline', 'Fake network failure'),
  );

  await expect(changePassword(TEST_PASSWORD)).resolves.toBeUndefined();
});
