import { createTransport } from 'nodemailer';

/** Below the app's 15 s request timeout, so that a user sees the mail failure and not a timeout. */
const SMTP_TIMEOUT_MS = 10_000;

/** Messages are plain text, so user-supplied values cannot become markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

type SmtpError = NodeJS.ErrnoException & { responseCode?: number };

/** Nodemailer's errors quote the recipient's address, which must not reach the log. */
function redactSmtpError({ code, responseCode }: SmtpError): Error {
  return new Error(`SMTP delivery failed with code ${code} and response code ${responseCode ?? 'none'}`);
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // An address object is never parsed as a list of recipients.
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch((error: SmtpError) => {
          throw redactSmtpError(error);
        });
    },
  };
}
