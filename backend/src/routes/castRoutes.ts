import { claimPairing, createPairing } from '../controllers/castController.ts';
import { anyone, defineRoute } from '../http/defineRoute.ts';
import { castChannelSchema, castPairingSchema, claimPairingSchema } from '../schemas/castSchemas.ts';

export const castRoutes = [
  defineRoute({
    operationId: 'createCastPairing',
    summary: 'Give a TV a pairing code and its channel',
    method: 'post',
    path: '/cast/pairings',
    permission: anyone,
    response: castPairingSchema,
    status: 201,
    handle: createPairing,
  }),
  defineRoute({
    operationId: 'claimCastPairing',
    summary: "Exchange a TV's pairing code for its channel, once",
    method: 'post',
    path: '/cast/pairings/claim',
    permission: anyone,
    body: claimPairingSchema,
    response: castChannelSchema,
    handle: claimPairing,
  }),
];
