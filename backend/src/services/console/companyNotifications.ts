import type { Dependencies } from '../../dependencies.ts';
import { sendMailJob } from '../../jobs/sendMailJob.ts';
import { createDecisionMail, type Decision } from '../../mail/decisionMail.ts';
import { listCompanyUsers } from '../../repositories/userRepository.ts';

export async function notifyMembers(
  { database, jobQueue }: Dependencies,
  companyId: string,
  decision: Decision,
): Promise<void> {
  for (const { email, language } of await listCompanyUsers(database, companyId)) {
    await jobQueue.enqueue(database, sendMailJob, createDecisionMail(language, email, decision));
  }
}

/** Tells the admins that an application or a name change is waiting. */
export async function requestReview(
  { config, database, jobQueue }: Dependencies,
  company: { id: string; name: string },
): Promise<void> {
  const pageUrl = new URL(`/admin/companies/${company.id}`, config.PUBLIC_URL);
  for (const to of config.ADMIN_EMAILS) {
    await jobQueue.enqueue(database, sendMailJob, {
      to,
      subject: `${company.name} is waiting for review`,
      text: `Review it in the Sunplot back office:\n\n${pageUrl}`,
    });
  }
}
