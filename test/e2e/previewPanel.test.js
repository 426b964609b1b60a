import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';
import { openPhone } from './pages/phone';

test('one click on a test login submits the sign-in form', async () => {
  const [{ email }] = TEST_LOGINS;
  const { page } = await openPhone({ pathname: '/' });
  await page.frameLocator('iframe').getByLabel('E-mail').waitFor();

  const signInRequest = page.waitForRequest(/signInWithPassword/);
  await page.getByRole('link', { name: email }).click();

  expect((await signInRequest).postDataJSON()).toMatchObject({
    email,
    password: TEST_PASSWORD,
  });
});
