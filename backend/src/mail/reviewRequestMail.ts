import type { MailMessage } from '../services/mailer.ts';

interface ReviewRequestMailValues {
  to: string;
  companyName: string;
  pageUrl: string;
}

/** In English only, like the back office. */
export function createReviewRequestMail({ to, companyName, pageUrl }: ReviewRequestMailValues): MailMessage {
  return {
    to,
    subject: `${companyName} is waiting for review`,
    text: `Review it in the Sunplot back office:\n\n${pageUrl}`,
  };
}
