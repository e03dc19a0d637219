import { TEMUCO } from '../../support/placeFixtures.ts';
import { allowAnyone, type AuthorizationRow } from './authorizationRow.ts';

export const catalogRows: AuthorizationRow[] = [
  { operationId: 'listModels', expected: allowAnyone() },
  { operationId: 'listCurrencies', expected: allowAnyone() },
  {
    operationId: 'getModel',
    prepare: ({ model }) => ({ params: { id: model.id } }),
    expected: allowAnyone(),
  },
  {
    operationId: 'getModel',
    variant: 'of a draft',
    async prepare({ server, model }) {
      await server.database.updateTable('houseModels').set({ status: 'draft' }).execute();
      return { params: { id: model.id } };
    },
    expected: allowAnyone(404),
  },
  { operationId: 'listNearbyCompanies', prepare: () => ({ query: TEMUCO }), expected: allowAnyone() },
  {
    operationId: 'getCompany',
    prepare: ({ companyId }) => ({ params: { id: companyId } }),
    expected: allowAnyone(),
  },
  { operationId: 'listPlaces', prepare: () => ({ query: { q: 'temuco' } }), expected: allowAnyone() },
  {
    operationId: 'listRegions',
    prepare: () => ({ query: { west: -73, south: -39, east: -72, north: -38 } }),
    expected: allowAnyone(),
  },
  {
    operationId: 'getRegionByName',
    prepare: () => ({ query: { countryCode: 'CL', adminName: 'Ñuble' } }),
    expected: allowAnyone(),
  },
  { operationId: 'getRegionAtPoint', prepare: () => ({ query: TEMUCO }), expected: allowAnyone() },
];
