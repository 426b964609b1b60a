import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTeardown } from './teardown';

/** Starts a real SMTP server without TLS. `onEmail` runs before an e-mail is acknowledged. */
export async function startSmtpServer({ onEmail } = {}) {
  const emails = [];
  let failure = null;

  function getError(stage, email) {
    if (failure?.stage !== stage) {
      return null;
    }
    const message = failure.quotesEmail ? email.text : failure.message;
    return Object.assign(new Error(message), {
      responseCode: failure.responseCode,
    });
  }

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, respond) => respond(getError('connection')),
    onAuth: ({ username }, _session, respond) =>
      respond(getError('login'), { user: username }),
    onRcptTo: (_address, _session, respond) => respond(getError('recipient')),
    async onData(stream, { envelope }, respond) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const email = { ...(await simpleParser(stream)), recipients };
      await onEmail?.(email);
      emails.push(email);
      respond(getError('acknowledgement', email));
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  onTeardown(() => new Promise(resolve => server.close(resolve)));

  return {
    port: socketServer.address().port,
    emails,
    /** Takes `{ stage, responseCode, message or quotesEmail }`, or null. */
    setFailure(nextFailure) {
      failure = nextFailure;
    },
  };
}
