import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { HEARTBEAT_INTERVAL_MS, PEER_TIMEOUT_MS, type CastFrame } from '../../backend/src/rules/cast';
import type { GoogleCastAdapter } from '../native/adapters/cast';
import { useCastStore } from '../stores/castStore';
import { requestApi } from './apiClient';
import { castToReceiver, castWithCode, publishFrame, stopCasting } from './castSession';

jest.mock('socket.io-client');
jest.mock('./apiClient');

function createSocket() {
  const incoming = new EventEmitter();
  const socket = {
    incoming,
    connected: true,
    emit: jest.fn(),
    disconnect: jest.fn(),
    on: (name: string, listener: () => void) => incoming.on(name, listener),
    off: (name: string) => incoming.removeAllListeners(name) && socket,
  };
  return socket;
}

const createFrame = (stageName: string) => ({ stageName }) as CastFrame;
const getStatus = () => useCastStore.getState().status;
let socket: ReturnType<typeof createSocket>;

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  socket = createSocket();
  (io as jest.Mock).mockReturnValue(socket);
  (requestApi as jest.Mock).mockResolvedValue({ channelId: 'channel-1' });
  publishFrame(createFrame('first'));
});

afterEach(() => {
  stopCasting();
  jest.useRealTimers();
});

test("claims a code without the user's session", async () => {
  await castWithCode('12345678');
  expect(requestApi).toHaveBeenCalledWith('post', '/cast/pairings/claim', {
    body: { code: '12345678' },
    token: null,
  });
});

test('sends only the latest of the frames in one interval', async () => {
  await castWithCode('12345678');
  publishFrame(createFrame('second'));
  jest.advanceTimersByTime(1000);
  expect(socket.emit.mock.calls).toEqual([['frame', createFrame('second')]]);
});

test('repeats an unchanged frame as a heartbeat', async () => {
  await castWithCode('12345678');
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS * 2.5);
  expect(socket.emit).toHaveBeenCalledTimes(3);
});

test('queues no frames while disconnected', async () => {
  await castWithCode('12345678');
  socket.connected = false;
  jest.advanceTimersByTime(5000);
  expect(socket.emit).not.toHaveBeenCalled();
});

test('reports a silent TV as reconnecting until it answers', async () => {
  await castWithCode('12345678');
  jest.advanceTimersByTime(PEER_TIMEOUT_MS + 500);
  expect(getStatus()).toBe('reconnecting');
  socket.incoming.emit('acknowledge');
  expect(getStatus()).toBe('casting');
});

test('ignores an acknowledgement that arrives after stopping', async () => {
  await castWithCode('12345678');
  stopCasting();
  socket.incoming.emit('acknowledge');
  expect(getStatus()).toBe('idle');
});

test('does not start if the user left while the code was checked', async () => {
  const pairing = castWithCode('12345678');
  stopCasting();
  await pairing;
  expect(io).not.toHaveBeenCalled();
});

test('closes a Cast receiver whose code is refused', async () => {
  const googleCast = { openReceiver: async () => '12345678', closeReceiver: jest.fn() };
  (requestApi as jest.Mock).mockRejectedValue(new Error('refused'));
  await expect(castToReceiver(googleCast as unknown as GoogleCastAdapter, 'tv-1')).rejects.toThrow('refused');
  expect(googleCast.closeReceiver).toHaveBeenCalled();
});
