import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { Router } from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { normalizeEmail } from '../src/rules/account.ts';
import type { MailMessage } from '../src/services/mailer.ts';

const MAX_MESSAGE_COUNT = 1_000;

export interface MailSink {
  smtpUrl: string;
  /** Newest first. */
  messages: MailMessage[];
  /** Serves GET /dev/mailbox?to= */
  router: Router;
  close(): Promise<void>;
}

/** Starts an SMTP server on a loopback port, by default a free one, that keeps messages in memory and delivers none. */
export async function startMailSink(onMessage?: (message: MailMessage) => void, port = 0): Promise<MailSink> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      buffer(stream)
        .then((content) => PostalMime.parse(content))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of session.envelope.rcptTo) {
            messages.unshift({ to: address, subject, text });
            onMessage?.(messages[0]);
          }
          messages.splice(MAX_MESSAGE_COUNT);
          callback();
        }, callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  const router = Router().get('/dev/mailbox', (request, response) => {
    const { to } = request.query;
    const items = messages.filter((message) => typeof to !== 'string' || message.to === normalizeEmail(to));
    response.json({ items });
  });

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    router,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
