import { startGoogleCastReceiver } from './googleCastReceiver';
import { getCanvas, showCaption, showPairingCode, showUnsupported, translatePage } from './page';
import { TvDisplay } from './TvDisplay';
import { createPairing, receiveFrames } from './tvSession';

/** Each session gets a new code and channel, so a phone that has stopped cannot draw again. */
async function runSessions(display: TvDisplay): Promise<never> {
  let pendingPairing = createPairing();
  if (new URLSearchParams(location.search).has('cast')) {
    startGoogleCastReceiver(async () => (await pendingPairing).code);
  }

  for (;;) {
    const pairing = await pendingPairing;
    showPairingCode(pairing.code);
    await receiveFrames(pairing, (frame) => {
      showCaption(frame);
      display.showFrame(frame);
    });
    display.clear();
    showPairingCode('');
    pendingPairing = createPairing();
  }
}

translatePage();
const canvas = getCanvas();
const context = canvas.getContext('webgl2', { alpha: false, antialias: true });
if (context) void runSessions(new TvDisplay(canvas, context));
else showUnsupported();
