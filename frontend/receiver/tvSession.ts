import { io, type Socket } from 'socket.io-client';
import {
  CAST_SOCKET_PATH,
  HEARTBEAT_INTERVAL_MS,
  PEER_TIMEOUT_MS,
  type CastEvents,
  type CastFrame,
  type CastHandshake,
} from '../../backend/src/rules/cast';
import { setNotice } from './page';

interface Pairing {
  code: string;
  channelId: string;
  expiresInS: number;
}

const RETRY_DELAY_MS = 5000;
/** Lets the first frame of a phone that entered the code at the last moment arrive. */
const CODE_GRACE_MS = 3000;
/** A phone that is silent for this long has left without stopping. */
const ABANDON_TIMEOUT_MS = 5 * 60_000;

/** Asks the server for a pairing code until it gives one. */
export async function createPairing(): Promise<Pairing> {
  for (;;) {
    const response = await fetch('/api/v1/cast/pairings', { method: 'POST' }).catch(() => null);
    const pairing: Pairing | null = response?.ok ? await response.json().catch(() => null) : null;
    setNotice('offline', pairing === null);
    if (pairing) return pairing;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
}

/** Passes a phone's frames to `onFrame`. Resolves when the code expires unused, or the phone stops or leaves. */
export async function receiveFrames(pairing: Pairing, onFrame: (frame: CastFrame) => void): Promise<void> {
  const auth: CastHandshake = { channelId: pairing.channelId, role: 'tv' };
  const socket: Socket<CastEvents> = io({ path: CAST_SOCKET_PATH, transports: ['websocket'], auth });
  socket.on('connect', () => setNotice('offline', false));
  socket.on('connect_error', () => setNotice('offline', true));

  let endTimerId = 0;
  let waitingTimerId = 0;
  let acknowledgedAtMs = 0;
  await new Promise<void>((resolve) => {
    endTimerId = window.setTimeout(resolve, pairing.expiresInS * 1000 + CODE_GRACE_MS);
    socket.on('stop', resolve);
    socket.on('frame', (frame) => {
      window.clearTimeout(endTimerId);
      window.clearTimeout(waitingTimerId);
      endTimerId = window.setTimeout(resolve, ABANDON_TIMEOUT_MS);
      waitingTimerId = window.setTimeout(() => setNotice('waitingForPhone', true), PEER_TIMEOUT_MS);
      setNotice('waitingForPhone', false);

      if (Date.now() - acknowledgedAtMs >= HEARTBEAT_INTERVAL_MS / 2) {
        acknowledgedAtMs = Date.now();
        socket.emit('acknowledge');
      }
      onFrame(frame);
    });
  });

  window.clearTimeout(endTimerId);
  window.clearTimeout(waitingTimerId);
  setNotice('waitingForPhone', false);
  socket.disconnect();
}
