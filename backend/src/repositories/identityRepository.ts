import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { ProviderIdentities } from '../db/schema.generated.ts';
import type { User } from '../schemas/accountSchemas.ts';
import { toUser } from './userRepository.ts';

export async function findUserByIdentity(
  database: Database,
  { provider, subject }: Pick<Selectable<ProviderIdentities>, 'provider' | 'subject'>,
): Promise<User | undefined> {
  const row = await database
    .selectFrom('providerIdentities')
    .innerJoin('users', 'users.id', 'providerIdentities.userId')
    .selectAll('users')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return row && toUser(row);
}

export async function upsertIdentity(
  database: Database,
  values: Insertable<ProviderIdentities>,
): Promise<void> {
  await database
    .insertInto('providerIdentities')
    .values(values)
    .onConflict((conflict) =>
      conflict
        .columns(['provider', 'subject'])
        .doUpdateSet({ encryptedRefreshToken: values.encryptedRefreshToken ?? null }),
    )
    .execute();
}

export function listIdentities(
  database: Database,
  userId: string,
): Promise<Selectable<ProviderIdentities>[]> {
  return database.selectFrom('providerIdentities').selectAll().where('userId', '=', userId).execute();
}
