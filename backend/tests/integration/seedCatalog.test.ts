import { describe, expect, test } from 'vitest';
import { seedCatalog } from '../../dev/seed/seedCatalog.ts';
import { createCompany } from '../support/builders.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

describe('seedCatalog', () => {
  test('leaves a database that has a company unchanged', async () => {
    const company = await createCompany(server);

    await seedCatalog(server);

    expect(await server.database.selectFrom('companies').select('id').execute()).toEqual([
      { id: company.id },
    ]);
  });
});
