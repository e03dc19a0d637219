import type { Database } from '../src/db/database.ts';
import { demoCompanies } from './demoHouses/demoCompanies.ts';

/** "Lark & Lintel" becomes member@lark-lintel.example. */
function getMemberEmail(companyName: string): string {
  const words =
    companyName
      .normalize('NFD')
      .replace(/\p{Mark}/gu, '')
      .toLowerCase()
      .match(/[a-z]+/g) ?? [];
  return `member@${words.join('-')}.example`;
}

/** Adds one member to each demo company. They sign in like anyone else, with a code from the mail sink. */
export async function seedTestLogins(database: Database): Promise<void> {
  const members = Object.values(demoCompanies).map(({ id, name }) => ({
    email: getMemberEmail(name),
    displayName: `${name} sales`,
    companyId: id,
  }));
  await database
    .insertInto('users')
    .values(members)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
