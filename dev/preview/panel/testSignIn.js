import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/testLogins';

const phoneId = new URLSearchParams(location.search).get('phone');

export const isPhoneSelected = phoneId !== null;

/** Each test login has its own phone, so changing user keeps the other user's unsent work. */
export const selectedLogin = TEST_LOGINS.find(({ email }) => email === phoneId);

function typeText(input, text) {
  input.focus();
  input.ownerDocument.execCommand('insertText', false, text);
}

/** Fills in and submits the sign-in form if it is the first screen that `appDocument` shows. */
export function signInOnStart(appDocument, { email }) {
  const observer = new MutationObserver(handleRender);

  function handleRender() {
    const emailInput = appDocument.querySelector('[autocomplete=username]');
    if (emailInput || appDocument.querySelector('[role=tablist]')) {
      observer.disconnect();
    }
    if (emailInput) {
      const passwordInput = appDocument.querySelector('[type=password]');
      typeText(emailInput, email);
      typeText(passwordInput, TEST_PASSWORD);
      passwordInput.dispatchEvent(
        new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
      );
    }
  }

  observer.observe(appDocument, { childList: true, subtree: true });
  handleRender();
}
