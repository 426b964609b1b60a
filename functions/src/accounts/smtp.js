import {
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

const SMTP_HOST = defineString('SMTP_HOST', {
  description: 'Host name of the SMTP server',
});
const SMTP_PORT = defineInt('SMTP_PORT', {
  description: 'SMTP port: 465 for implicit TLS, any other for STARTTLS',
});
const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'Sender address of the account e-mails',
});
const SMTP_USER = defineSecret('SMTP_USER');
const SMTP_PASSWORD = defineSecret('SMTP_PASSWORD');

export const SMTP_SECRETS = [SMTP_USER, SMTP_PASSWORD];

const SMTP_TIMEOUT_MS = 20_000;

export async function sendEmail(message) {
  // nodemailer selects implicit TLS by itself on port 465.
  const transport = createTransport({
    host: SMTP_HOST.value(),
    port: SMTP_PORT.value(),
    auth: { user: SMTP_USER.value(), pass: SMTP_PASSWORD.value() },
    requireTLS: process.env.FUNCTIONS_EMULATOR !== 'true',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    ...message,
    from: { name: 'Jalon', address: MAIL_FROM.value() },
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
}

/** A 5xx reply to the login or the sender is not permanent: the operator can correct the settings. */
export function isPermanentRejection({ responseCode, command }) {
  return responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);
}
