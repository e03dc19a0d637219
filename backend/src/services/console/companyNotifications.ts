import type { Dependencies } from '../../dependencies.ts';
import { sendMailJob } from '../../jobs/sendMailJob.ts';
import { createDecisionMail, type Decision } from '../../mail/decisionMail.ts';
import { createReviewRequestMail } from '../../mail/reviewRequestMail.ts';
import { listCompanyUsers } from '../../repositories/userRepository.ts';

export async function notifyMembers(
  { database, jobQueue }: Dependencies,
  companyId: string,
  decision: Decision,
): Promise<void> {
  for (const { email, language } of await listCompanyUsers(database, companyId)) {
    await jobQueue.enqueue(database, sendMailJob, createDecisionMail(language, { ...decision, to: email }));
  }
}

/** Tells the admins that an application or a name change is waiting. */
export async function requestReview(
  { config, database, jobQueue }: Dependencies,
  company: { id: string; name: string },
): Promise<void> {
  const pageUrl = new URL(`/admin/companies/${company.id}`, config.PUBLIC_URL).href;
  for (const to of config.ADMIN_EMAILS) {
    const message = createReviewRequestMail({ to, companyName: company.name, pageUrl });
    await jobQueue.enqueue(database, sendMailJob, message);
  }
}
