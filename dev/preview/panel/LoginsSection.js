import { getInitials } from '../../../src/Domain/personName';
import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/testLogins';
import { Glyph } from './Section';
import { selectedLogin } from './testSignIn';

const { inboxUrl } = JSON.parse(process.env.PREVIEW_ENVIRONMENT);

const LoginLink = ({ login }) => (
  <a href={`/?phone=${login.email}`} aria-current={login === selectedLogin}>
    <span aria-hidden className="avatar">
      {getInitials(login.email.replace('.', ' '))}
    </span>
    <span className="login-text">
      <strong>{login.description}</strong>
      {login.email}
    </span>
    <Glyph name={login === selectedLogin ? 'check' : 'chevron-right'} />
  </a>
);

export const LoginsSection = () => (
  <>
    <div>
      <h2>Sign in with a test login</h2>
      <p>
        Each has its own phone: open a driver and the manager in two tabs to see
        both sides. The password is <code>{TEST_PASSWORD}</code>.
      </p>
    </div>
    <nav aria-label="Test logins" className="logins">
      {TEST_LOGINS.map(login => (
        <LoginLink key={login.email} login={login} />
      ))}
    </nav>
    <div className="links">
      <a href="/?phone=1">
        <Glyph name="login" />
        Sign in by hand
      </a>
      <a href={inboxUrl} target="_blank">
        <Glyph name="email-outline" />
        Open the inbox
      </a>
    </div>
  </>
);
