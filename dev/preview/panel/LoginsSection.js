import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/testLogins';

export const LoginsSection = () => (
  <section>
    <h2>Test logins</h2>
    <p>
      Password: <code>{TEST_PASSWORD}</code>
    </p>
    {TEST_LOGINS.map(({ email, description }) => (
      <p key={email}>
        <code>{email}</code>
        <br />
        {description}
      </p>
    ))}
    <a href="/?phone=2" target="_blank">
      Open a second phone
    </a>
  </section>
);
