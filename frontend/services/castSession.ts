import { io, type Socket } from 'socket.io-client';
import {
  CAST_SOCKET_PATH,
  FRAME_INTERVAL_MS,
  HEARTBEAT_INTERVAL_MS,
  PEER_TIMEOUT_MS,
  type CastEvents,
  type CastFrame,
  type CastHandshake,
} from '../../backend/src/rules/cast';
import type { GoogleCastAdapter } from '../native/adapters/cast';
import { useCastStore, type CastStatus } from '../stores/castStore';
import { requestApi, resolveFileUrl } from './apiClient';

let latestFrame: CastFrame | null = null;
let endSession: (() => void) | null = null;

function setStatus(status: CastStatus): void {
  if (status !== useCastStore.getState().status) useCastStore.setState({ status });
}

/** Sends the latest frame when it changes, and as a heartbeat. Returns the function that ends the stream. */
function streamFrames(channelId: string): () => void {
  const auth: CastHandshake = { channelId, role: 'phone' };
  const socket: Socket<CastEvents> = io(resolveFileUrl('/'), {
    path: CAST_SOCKET_PATH,
    transports: ['websocket'],
    forceNew: true,
    auth,
  });
  let sentFrame: CastFrame | null = null;
  let sentAtMs = 0;
  let acknowledgedAtMs = Date.now();

  socket.on('acknowledge', () => {
    acknowledgedAtMs = Date.now();
    setStatus('casting');
  });
  const timerId = setInterval(() => {
    if (Date.now() - acknowledgedAtMs > PEER_TIMEOUT_MS) setStatus('reconnecting');
    const isDue = latestFrame !== sentFrame || Date.now() - sentAtMs >= HEARTBEAT_INTERVAL_MS;
    // A disconnected socket would buffer frames and replay stale movement later.
    if (!latestFrame || !isDue || !socket.connected) return;
    socket.emit('frame', latestFrame);
    sentFrame = latestFrame;
    sentAtMs = Date.now();
  }, FRAME_INTERVAL_MS);

  return () => {
    clearInterval(timerId);
    socket.off('acknowledge').emit('stop');
    // The server discards a message that arrives together with the disconnection.
    setTimeout(() => socket.disconnect(), PEER_TIMEOUT_MS);
  };
}

/** Cheap enough to call on every frame, whether or not a TV is paired. */
export function publishFrame(frame: CastFrame): void {
  latestFrame = frame;
}

export function stopCasting(): void {
  endSession?.();
  endSession = null;
  setStatus('idle');
}

async function startSession(getCode: () => Promise<string>, closeTv?: () => void): Promise<void> {
  stopCasting();
  let endStream: (() => void) | undefined;
  const endThisSession = (): void => {
    endStream?.();
    closeTv?.();
  };
  endSession = endThisSession;

  try {
    const body = { code: await getCode() };
    const { channelId } = await requestApi('post', '/cast/pairings/claim', { body, token: null });
    // The user may have left the screen in the meantime.
    if (endSession !== endThisSession) return;
    endStream = streamFrames(channelId);
    setStatus('connecting');
  } catch (error) {
    if (endSession === endThisSession) stopCasting();
    throw error;
  }
}

export function castWithCode(code: string): Promise<void> {
  return startSession(async () => code);
}

export function castToReceiver(googleCast: GoogleCastAdapter, receiverId: string): Promise<void> {
  return startSession(
    () => googleCast.openReceiver(receiverId),
    () => void googleCast.closeReceiver(),
  );
}
