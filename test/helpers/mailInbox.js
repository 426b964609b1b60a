import { environment } from '../../dev/backend/localEnvironment';
import { waitUntil } from './waitUntil';

async function fetchFromInbox(path, parameters) {
  const response = await fetch(
    `${environment.inboxUrl}/api/${path}?${new URLSearchParams(parameters)}`,
  );
  return response.json();
}

/** Returns the e-mails of the local inbox for `address`, oldest first. */
export function listInboxEmails(address) {
  return fetchFromInbox('email', { 'to.address': address });
}

export async function countInboxEmails(searchText) {
  return (
    await fetchFromInbox('email/summary', { search: searchText, limit: 1 })
  ).total;
}

export function waitForEmail(address, { emailIndex = 0 } = {}) {
  return waitUntil(async () => (await listInboxEmails(address))[emailIndex]);
}

/** Returns the e-mail's HTML with its inline images served by the inbox. */
export async function fetchEmailHtml({ id }) {
  const response = await fetch(`${environment.inboxUrl}/api/email/${id}/html`);
  return response.text();
}

export function readPassword({ text }) {
  return text.match(/^(?:Password|Mot de passe)\n(.+)$/m)[1];
}

export function readResetUrl({ text }) {
  return text.match(/^http\S+$/m)[0];
}

/** The Auth emulator has no reset page: its link takes the password as a parameter. */
export function submitResetLink(email, newPassword) {
  return fetch(
    `${readResetUrl(email)}&${new URLSearchParams({ newPassword })}`,
  );
}
