import type { Request } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import { sendMailJob } from '../../jobs/sendMailJob.ts';
import { createInvitationMail } from '../../mail/invitationMail.ts';
import type { CompanyMember } from '../../middleware/permissions.ts';
import {
  deleteInvitation,
  deleteMembership,
  listInvitations,
  saveInvitation,
} from '../../repositories/console/teamRepository.ts';
import { listCompanyUsers } from '../../repositories/userRepository.ts';
import { INVITATION_LIFETIME_DAYS } from '../../rules/console.ts';
import type { User } from '../../schemas/accountSchemas.ts';
import type { IdParams } from '../../schemas/commonSchemas.ts';
import type { Team } from '../../schemas/consoleCompanySchemas.ts';
import { changeCompany } from '../../services/console/changeCompany.ts';
import { joinCompany } from '../../services/console/joinCompany.ts';
import { consumeIpRateLimit, type RateLimit } from '../../services/consumeRateLimit.ts';
import { runInTransaction } from '../../services/runInTransaction.ts';
import { DAY_MS } from '../../time.ts';

const INVITATION_LIMIT: RateLimit = { name: 'inviteColleague', maxRequestCount: 30, windowS: 60 * 60 };

export async function getTeam(
  { caller }: { caller: CompanyMember },
  { database, clock }: Dependencies,
): Promise<Team> {
  const invitations = await listInvitations(database, { companyId: caller.companyId }, clock.now());
  return {
    members: await listCompanyUsers(database, caller.companyId),
    invitations: invitations.map(({ id, email, expiresAt }) => ({
      id,
      email,
      expiresAt: expiresAt.toISOString(),
    })),
  };
}

export async function inviteColleague(
  { caller, request, body: { email } }: { caller: CompanyMember; request: Request; body: { email: string } },
  dependencies: Dependencies,
): Promise<void> {
  await consumeIpRateLimit(dependencies, INVITATION_LIMIT, request);
  await changeCompany(dependencies, caller.companyId, async (company, { database, clock, jobQueue }) => {
    const members = await listCompanyUsers(database, company.id);
    if (members.some((member) => member.email === email)) {
      throw new ApiError(422, 'alreadyColleague', 'email belongs to a member of the company', {
        email: 'taken',
      });
    }
    const expiresAt = new Date(clock.now().getTime() + INVITATION_LIFETIME_DAYS * DAY_MS);
    await saveInvitation(database, { companyId: company.id, email, expiresAt });
    const mail = createInvitationMail(caller.language, {
      to: email,
      companyName: company.name,
      inviterEmail: caller.email,
    });
    await jobQueue.enqueue(database, sendMailJob, mail);
  });
}

export async function revokeInvitation(
  { caller, params }: { caller: CompanyMember; params: IdParams },
  { database, clock }: Dependencies,
): Promise<void> {
  const invitation = await deleteInvitation(
    database,
    { id: params.id, companyId: caller.companyId },
    clock.now(),
  );
  if (!invitation) throw createNotFoundError('Invitation');
}

export async function declineInvitation(
  { caller, params }: { caller: User; params: IdParams },
  { database, clock }: Dependencies,
): Promise<void> {
  const invitation = await deleteInvitation(database, { id: params.id, email: caller.email }, clock.now());
  if (!invitation) throw createNotFoundError('Invitation');
}

export function acceptInvitation(
  { caller, params }: { caller: User; params: IdParams },
  dependencies: Dependencies,
): Promise<void> {
  return runInTransaction(dependencies, async (scoped) => {
    const invitation = await deleteInvitation(
      scoped.database,
      { id: params.id, email: caller.email },
      scoped.clock.now(),
    );
    if (!invitation) throw createNotFoundError('Invitation');
    await joinCompany(scoped, caller.id, invitation.companyId);
  });
}

export function removeMember(
  { caller, params }: { caller: CompanyMember; params: IdParams },
  dependencies: Dependencies,
): Promise<void> {
  return changeCompany(dependencies, caller.companyId, async (company, { database }) => {
    const members = await listCompanyUsers(database, company.id);
    if (!members.some(({ id }) => id === params.id)) throw createNotFoundError('Member');
    if (members.length === 1)
      throw new ApiError(409, 'lastMember', 'The last member of a company cannot be removed');
    await deleteMembership(database, params.id);
  });
}
