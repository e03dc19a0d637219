import type { IsolationLevel } from 'kysely';
import type { Dependencies } from '../dependencies.ts';

/** Calls `run` with dependencies whose `database` is a transaction. An open transaction is reused. */
export function runInTransaction<Result>(
  dependencies: Dependencies,
  run: (scoped: Dependencies) => Promise<Result>,
  isolationLevel: IsolationLevel = 'read committed',
): Promise<Result> {
  if (dependencies.database.isTransaction) return run(dependencies);
  return dependencies.database
    .transaction()
    .setIsolationLevel(isolationLevel)
    .execute((database) => run({ ...dependencies, database }));
}
