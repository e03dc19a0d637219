import { CastContext } from 'react-native-google-cast';
import { phoneGoogleCast } from './googleCast';

jest.mock('react-native-google-cast', () => ({ CastContext: { getSessionManager: jest.fn() } }));

/** A receiver that answers the first message with `reply`, or never. */
function installReceiver({ reply, isAvailable = true }: { reply?: unknown; isAvailable?: boolean }) {
  let onStarted: (session: unknown) => void;
  let onMessage: (message: unknown) => void;
  const channel = {
    onMessage: (listener: typeof onMessage) => (onMessage = listener),
    sendMessage: async () => reply && onMessage(reply),
  };
  (CastContext.getSessionManager as jest.Mock).mockReturnValue({
    onSessionStarted(listener: typeof onStarted) {
      onStarted = listener;
      return { remove: () => {} };
    },
    onSessionStartFailed: () => ({ remove: () => {} }),
    async startSession() {
      if (isAvailable) onStarted({ addChannel: async () => channel });
      return isAvailable;
    },
  });
}

afterEach(() => jest.useRealTimers());

test.each([['{"code":"12345678"}'], [{ code: '12345678' }]])(
  'reads the code from the reply %j',
  async (reply) => {
    installReceiver({ reply });
    await expect(phoneGoogleCast.openReceiver('tv-1')).resolves.toBe('12345678');
  },
);

test('rejects when the receiver has left the network', async () => {
  installReceiver({ isAvailable: false });
  await expect(phoneGoogleCast.openReceiver('tv-1')).rejects.toThrow('not available');
});

test('rejects when the page never answers', async () => {
  jest.useFakeTimers();
  installReceiver({});
  const opening = phoneGoogleCast.openReceiver('tv-1');
  jest.runOnlyPendingTimers();
  await expect(opening).rejects.toThrow('45000 ms');
});
