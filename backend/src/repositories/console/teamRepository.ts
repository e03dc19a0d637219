import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { CompanyInvitations } from '../../db/schema.generated.ts';

type Invitation = Selectable<CompanyInvitations>;

/** Returns false when the user already belongs to a company. */
export async function addMember(database: Database, userId: string, companyId: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set({ companyId })
    .where('id', '=', userId)
    .where('companyId', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deleteMembership(database: Database, userId: string): Promise<void> {
  await database.updateTable('users').set({ companyId: null }).where('id', '=', userId).execute();
}

export function listInvitations(
  database: Database,
  filter: { companyId: string } | { email: string },
  now: Date,
): Promise<(Invitation & { companyName: string })[]> {
  return database
    .selectFrom('companyInvitations')
    .innerJoin('companies', 'companies.id', 'companyInvitations.companyId')
    .selectAll('companyInvitations')
    .select('companies.name as companyName')
    .where((eb) => eb.and(filter))
    .where('expiresAt', '>', now)
    .orderBy('expiresAt')
    .execute();
}

export async function saveInvitation(
  database: Database,
  invitation: Insertable<CompanyInvitations>,
): Promise<void> {
  await database
    .insertInto('companyInvitations')
    .values(invitation)
    .onConflict((conflict) => conflict.columns(['companyId', 'email']).doUpdateSet(invitation))
    .execute();
}

/** Returns the deleted invitation, or undefined when no unexpired invitation matches. */
export function deleteInvitation(
  database: Database,
  filter: { id: string; companyId: string } | { id: string; email: string },
  now: Date,
): Promise<Invitation | undefined> {
  return database
    .deleteFrom('companyInvitations')
    .where((eb) => eb.and(filter))
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}
