import times from 'lodash/times';
import {
  renderCredentialsEmail,
  renderPasswordResetEmail,
} from '../../functions/src/accounts/emails/renderEmail';
import { generateInitialPassword } from '../../functions/src/accounts/initialPassword';

const PASSWORD = 'abcd-efgh-jkmn-pqrs-tuwx';

function buildRecipient({
  displayName = 'Léa Martin',
  ...employerFields
} = {}) {
  return {
    email: 'lea@example.fr',
    user: { displayName },
    employer: { name: 'Transports Valmont', language: 'fr', ...employerFields },
  };
}

describe('the initial password', () => {
  const characters = new Set(
    times(200, generateInitialPassword).join('').replaceAll('-', ''),
  );

  test('is five groups of four lower-case letters', () => {
    expect(generateInitialPassword()).toMatch(/^[a-z]{4}(-[a-z]{4}){4}$/);
  });

  test('has at least 80 bits', () => {
    expect(20 * Math.log2(characters.size)).toBeGreaterThanOrEqual(80);
  });

  test('has no look-alike character', () => {
    expect([...characters].join('')).not.toMatch(/[01ilo]/i);
  });
});

test.each([
  ['fr', 'Vos identifiants Jalon – Transports Valmont'],
  ['en', 'Your Jalon login details – Transports Valmont'],
])(
  "the subject follows the employer's language %s",
  (language, expectedSubject) => {
    expect(
      renderCredentialsEmail(buildRecipient({ language }), PASSWORD).subject,
    ).toBe(expectedSubject);
  },
);

test.each(['html', 'text'])('the %s part holds the password', partName => {
  expect(
    renderCredentialsEmail(buildRecipient(), PASSWORD)[partName],
  ).toContain(PASSWORD);
});

test('the login e-mail refers to no remote resource', () => {
  expect(renderCredentialsEmail(buildRecipient(), PASSWORD).html).not.toMatch(
    /\/\/|url\(/,
  );
});

test('names are escaped in HTML', () => {
  const recipient = buildRecipient({
    displayName: '<b>Léa</b>',
    name: '<script>',
  });

  const { html } = renderCredentialsEmail(recipient, PASSWORD);

  expect(html).toContain('&lt;b&gt;Léa');
  expect(html).not.toMatch(/<b>|<script>/);
});

test('names are literal in plain text', () => {
  const recipient = buildRecipient({ displayName: "N'Diaye & {{password}}" });

  expect(renderCredentialsEmail(recipient, PASSWORD).text).toContain(
    "Bonjour N'Diaye & {{password}},",
  );
});

test('an employer without a name is called "Votre employeur"', () => {
  expect(
    renderCredentialsEmail(buildRecipient({ name: '' }), PASSWORD).text,
  ).toContain('Votre employeur a créé');
});

test("the reset e-mail's button opens the link", () => {
  const { html } = renderPasswordResetEmail(
    buildRecipient(),
    'https://example.fr/reset',
  );

  expect(html).toContain('<a href="https://example.fr/reset"');
});
