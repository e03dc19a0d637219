import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Server, type Socket } from 'socket.io';
import { createPool } from '../db/database.ts';
import { releaseLostClients } from '../db/releaseLostClients.ts';
import type { Dependencies } from '../dependencies.ts';
import { CAST_SOCKET_PATH, FRAME_INTERVAL_MS, type CastEvents, type CastHandshake } from '../rules/cast.ts';
import { castFrameSchema, castHandshakeSchema } from '../schemas/castSchemas.ts';

type CastSocket = Socket<CastEvents, CastEvents, object, CastHandshake>;

/** One connection listens and the others notify. */
const RELAY_POOL_SIZE = 3;
const MAX_MESSAGE_SIZE_BYTES = 4096;
/** Each message is a NOTIFY, so a client gets three times the protocol's rate and no more. */
const MAX_MESSAGES_PER_S = (3 * 1000) / FRAME_INTERVAL_MS;

function relayMessages(socket: CastSocket): void {
  const { channelId, role } = socket.data;
  void socket.join(`${role}:${channelId}`);

  if (role === 'tv') {
    socket.on('acknowledge', () => socket.to(`phone:${channelId}`).emit('acknowledge'));
    return;
  }
  socket.on('stop', () => socket.to(`tv:${channelId}`).emit('stop'));
  socket.on('frame', (payload) => {
    const frame = castFrameSchema.safeParse(payload);
    if (frame.success) socket.to(`tv:${channelId}`).emit('frame', frame.data);
  });
}

/**
 * Relays messages between the phone and the TV of a channel, which may be connected to different processes.
 * The channel's random id is the only credential. Returns the function that closes the relay and `httpServer`.
 */
export function attachCastRelay(
  httpServer: HttpServer,
  { config, logger }: Dependencies,
): () => Promise<void> {
  // A pool of its own, so that frames never queue ahead of API queries.
  const pool = createPool({ ...config, DATABASE_POOL_SIZE: RELAY_POOL_SIZE }, logger);
  releaseLostClients(pool);
  const relay = new Server<CastEvents, CastEvents, Record<never, never>, CastHandshake>(httpServer, {
    path: CAST_SOCKET_PATH,
    // Long polling would need sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_SIZE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ reason: error.message }, 'Cast message was not relayed'),
    }),
  });
  const messageLimiter = new RateLimiterMemory({ points: MAX_MESSAGES_PER_S, duration: 1 });

  relay.use((socket, next) => {
    const handshake = castHandshakeSchema.safeParse(socket.handshake.auth);
    if (!handshake.success)
      return next(new Error('auth must have a UUID channelId and a role of phone or tv'));
    socket.data = handshake.data;
    next();
  });
  relay.on('connection', (socket) => {
    socket.use((_event, next) => {
      messageLimiter.consume(socket.id).then(
        () => next(),
        () => logger.debug('Cast message dropped by the rate limit'),
      );
    });
    relayMessages(socket);
  });

  return async () => {
    await relay.close();
    // Not awaited: an adapter that is closed while it still connects never releases that connection.
    void pool.end();
  };
}
