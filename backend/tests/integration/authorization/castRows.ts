import { allowAnyone, type AuthorizationRow } from './authorizationRow.ts';

export const castRows: AuthorizationRow[] = [
  { operationId: 'createCastPairing', expected: allowAnyone(201) },
  {
    operationId: 'claimCastPairing',
    async prepare({ server }) {
      const response = await server.api.post('/api/v1/cast/pairings');
      return { body: { code: response.body.code } };
    },
    expected: allowAnyone(),
  },
];
