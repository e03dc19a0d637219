import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CastButton, CastContext, useDevices, type CastChannel } from 'react-native-google-cast';
import { GOOGLE_CAST_NAMESPACE } from '../../../backend/src/rules/cast';
import type { GoogleCastAdapter } from '../adapters/cast';

/** A Chromecast can take 20 s to start the page. */
const OPEN_TIMEOUT_MS = 45_000;

let channel: CastChannel | null = null;

function ReceiverDiscovery({
  onReceiversChange,
}: ComponentProps<GoogleCastAdapter['ReceiverDiscovery']>): ReactElement {
  const devices = useDevices();
  // iOS searches only after this call, which also asks for the local network permission.
  useEffect(() => void CastContext.getDiscoveryManager().startDiscovery(), []);
  useEffect(() => {
    onReceiversChange(devices.map(({ deviceId, friendlyName }) => ({ id: deviceId, name: friendlyName })));
  }, [devices, onReceiversChange]);

  // Android searches only while a Cast button is mounted.
  return (
    <View aria-hidden style={styles.hidden}>
      <CastButton style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** Android delivers a message as JSON text, and iOS as text or an object. */
function readCode(message: Record<string, unknown> | string): string {
  return (typeof message === 'string' ? JSON.parse(message) : message).code;
}

async function openReceiver(receiverId: string): Promise<string> {
  const sessionManager = CastContext.getSessionManager();
  const cleanups: (() => void)[] = [];

  return new Promise<string>((resolve, reject) => {
    const timerId = setTimeout(
      () => reject(new Error(`Receiver ${receiverId} sent no code within ${OPEN_TIMEOUT_MS} ms`)),
      OPEN_TIMEOUT_MS,
    );
    const started = sessionManager.onSessionStarted((session) => {
      session
        .addChannel(GOOGLE_CAST_NAMESPACE)
        .then((addedChannel) => {
          channel = addedChannel;
          channel.onMessage((message) => resolve(readCode(message)));
          return channel.sendMessage({ type: 'getCode' });
        })
        .catch(reject);
    });
    const failed = sessionManager.onSessionStartFailed((_session, reason) =>
      reject(new Error(`Cast session with ${receiverId} failed: ${reason}`)),
    );
    cleanups.push(
      () => clearTimeout(timerId),
      () => started.remove(),
      () => failed.remove(),
    );
    sessionManager.startSession(receiverId).then((hasStarted) => {
      if (!hasStarted) reject(new Error(`Receiver ${receiverId} is not available`));
    }, reject);
  }).finally(() => cleanups.forEach((cleanUp) => cleanUp()));
}

async function closeReceiver(): Promise<void> {
  // Both calls reject if the TV has already ended the session, which leaves nothing to close.
  await Promise.allSettled([channel?.remove(), CastContext.getSessionManager().endCurrentSession(true)]);
  channel = null;
}

export const phoneGoogleCast: GoogleCastAdapter = { ReceiverDiscovery, openReceiver, closeReceiver };

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
