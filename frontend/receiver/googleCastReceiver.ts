import { GOOGLE_CAST_NAMESPACE } from '../../backend/src/rules/cast';

const SDK_URL = 'https://www.gstatic.com/cast/sdk/libs/caf_receiver/v3/cast_receiver_framework.js';

/** The part of the Cast Application Framework that this page uses. */
interface CastReceiverContext {
  addCustomMessageListener(namespace: string, listener: (event: { senderId: string }) => void): void;
  sendCustomMessage(namespace: string, senderId: string, message: object): void;
  start(options: { disableIdleTimeout: boolean; skipPlayersLoad: boolean }): void;
}

declare const cast: { framework: { CastReceiverContext: { getInstance(): CastReceiverContext } } };

/** Answers each message of a Cast sender with the pairing code, so that the user types nothing. */
export function startGoogleCastReceiver(getCode: () => Promise<string>): void {
  const script = document.createElement('script');
  script.src = SDK_URL;
  script.onload = () => {
    const context = cast.framework.CastReceiverContext.getInstance();
    context.addCustomMessageListener(GOOGLE_CAST_NAMESPACE, async ({ senderId }) => {
      context.sendCustomMessage(GOOGLE_CAST_NAMESPACE, senderId, { code: await getCode() });
    });
    // The framework closes an app that plays no media after five minutes.
    context.start({ disableIdleTimeout: true, skipPlayersLoad: true });
  };
  document.head.appendChild(script);
}
