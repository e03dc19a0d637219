import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';
import express from 'express';
import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startMailSink, type MailSink } from '../../dev/mailSink.ts';
import { createQuoteNotificationMail } from '../../src/mail/quoteNotificationMail.ts';
import { createSmtpMailer, type Mailer } from '../../src/services/mailer.ts';

let sink: MailSink;
let mailer: Mailer;

beforeEach(async () => {
  sink = await startMailSink();
  mailer = createSmtpMailer(sink.smtpUrl, 'Sunplot <hello@sunplot.example>');
});
afterEach(() => sink.close());

test('markup, formulas, accents and emoji arrive as the same text', async () => {
  const modelName = '<script>=1+1 Coigüe 🏡';

  await mailer.sendMail(createQuoteNotificationMail('es', { to: 'member@example.com', modelName }));

  expect(sink.messages[0].subject).toContain(modelName);
  expect(sink.messages[0].text).toContain(modelName);
});

test('a line break in the subject adds no header', async () => {
  await mailer.sendMail({
    to: 'member@example.com',
    subject: 'Lenga\r\nBcc: other@example.com',
    text: 'Hello',
  });

  expect(sink.messages).toMatchObject([
    { to: 'member@example.com', subject: 'Lenga Bcc: other@example.com' },
  ]);
});

test('rejects when the SMTP server is down', async () => {
  await sink.close();

  await expect(
    mailer.sendMail({ to: 'member@example.com', subject: 'Hello', text: 'Hello' }),
  ).rejects.toThrow();
});

test('the error for a refused recipient omits the address, because it is logged', async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`<${address}> is unknown`)),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(listener, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;

  const error = await createSmtpMailer(smtpUrl, 'hello@sunplot.example')
    .sendMail({ to: 'ana@example.com', subject: 'Hello', text: 'Hello' })
    .catch((error: Error) => error);

  expect(inspect(error)).toContain('550');
  expect(inspect(error)).not.toContain('ana@example.com');
});

test("the dev mailbox lists one recipient's messages, newest first", async () => {
  for (const [to, subject] of [
    ['ana@example.com', 'First'],
    ['ben@example.com', 'Other'],
    ['ana@example.com', 'Second'],
  ]) {
    await mailer.sendMail({ to, subject, text: 'Hello' });
  }

  const { body } = await supertest(express().use(sink.router)).get('/dev/mailbox?to=ana@example.com');

  expect(body.items).toMatchObject([{ subject: 'Second' }, { subject: 'First' }]);
});
