import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

/**
 * A loopback SMTP server that keeps every message as `{email, subject, text, code}`.
 * `code` is set for a sign-in message only.
 */
export async function startMailSink(onMessage) {
  const messages = [];

  async function storeMessage(stream, session) {
    const { subject, text } = await simpleParser(stream);
    const code = /code/i.test(subject) ? text.match(SIGN_IN_CODE_PATTERN)?.[0] : undefined;
    const message = { email: session.envelope.rcptTo[0].address, subject, text, code };
    messages.push(message);
    onMessage(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      storeMessage(stream, session).then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: listener.address().port,
    messages,
    listMessages: (email) => messages.filter((message) => message.email === email),
    clearMessages: () => messages.splice(0),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
