import type { MailMessage } from '../services/mailer.ts';
import type { Job } from './jobQueue.ts';

/** The payload stays in the job table for days, so it must hold no sign-in code and no buyer's data. */
export const sendMailJob: Job<MailMessage> = {
  name: 'send-mail',
  handle: (message, { mailer }) => mailer.sendMail(message),
};
