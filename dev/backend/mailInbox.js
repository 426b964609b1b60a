import path from 'node:path';
import { FUNCTION_SECRETS } from './functionSettings';
import { BACKEND_DIRECTORY, environment } from './localEnvironment';

/** Starts an SMTP server with a web inbox, and returns a function that stops it. */
export async function startMailInbox() {
  const { MailDev } = await import('maildev');
  const mailDev = new MailDev({
    ip: '127.0.0.1',
    smtp: environment.ports.smtp,
    webIp: '127.0.0.1',
    web: environment.ports.inbox,
    incomingUser: FUNCTION_SECRETS.SMTP_USER,
    incomingPass: FUNCTION_SECRETS.SMTP_PASSWORD,
    mailDirectory: path.join(BACKEND_DIRECTORY, 'mail'),
    silent: true,
  });
  await mailDev.start();
  return () => mailDev.stop();
}
