import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { io, type Socket } from 'socket.io-client';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { CAST_SOCKET_PATH, type CastFrame } from '../../src/rules/cast.ts';
import { attachCastRelay } from '../../src/sockets/castRelay.ts';
import { MINUTE_MS } from '../../src/time.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer({
  override: ({ config }) => {
    const receiverDirectory = path.join(config.STORAGE_DIRECTORY, 'receiver');
    mkdirSync(receiverDirectory);
    writeFileSync(path.join(receiverDirectory, 'index.html'), '<title>TV page</title>');
    return { config: { ...config, RECEIVER_DIRECTORY: receiverDirectory } };
  },
});

const createPairing = async () => (await server.api.post('/api/v1/cast/pairings').expect(201)).body;
const claimCode = (code: string) => server.api.post('/api/v1/cast/pairings/claim').send({ code });

describe('pairing', () => {
  test("gives the phone the TV's channel without an account", async () => {
    const { code, channelId } = await createPairing();
    await claimCode(code).expect(200, { channelId });
  });

  test('gives a code to only one of several concurrent phones', async () => {
    const { code } = await createPairing();
    const responses = await Promise.all([1, 2, 3].map(() => claimCode(code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  test('refuses a code after five minutes', async () => {
    const { code } = await createPairing();
    server.advanceClock(5 * MINUTE_MS);
    expect((await claimCode(code).expect(422)).body.code).toBe('pairingCodeInvalid');
  });

  test('refuses even the right code after ten wrong ones', async () => {
    const { code } = await createPairing();
    const wrongCode = code === '00000000' ? '11111111' : '00000000';
    for (let index = 0; index < 10; index++) await claimCode(wrongCode).expect(422);
    await claimCode(code).expect(429);
  });
});

describe('TV page', () => {
  test('is served without an upgrade to HTTPS', async () => {
    const response = await server.api
      .get('/tv')
      .redirects(1)
      .expect(200, /TV page/);
    expect(response.get('Content-Security-Policy')).not.toContain('upgrade-insecure-requests');
  });
});

describe('relay', () => {
  const CHANNEL_ID = crypto.randomUUID();
  const WAIT_OPTIONS = { timeout: 15_000, interval: 100 };
  const direction = { x: 0, y: 1, z: 0 };
  const frame: CastFrame = {
    house: {
      name: 'Casa Lago',
      modelFileUrl: `/files/versions/${crypto.randomUUID()}/model.glb`,
      glassFileUrl: null,
      size: { footprintWidthM: 12, footprintDepthM: 8, heightM: 5 },
    },
    stageName: null,
    view: {
      placement: { offsetX: 0, offsetZ: 0, elevationM: 0, headingDeg: 90 },
      pool: null,
      plot: null,
      sunDirection: direction,
      stageIndex: 3,
      cutHeightM: null,
      isIndoors: false,
      camera: { position: direction, forward: direction, up: direction, fovDeg: 50 },
    },
  };

  /** Runs `scenario` with two relays on one database, as two API processes would have. */
  async function withRelays(scenario: (firstUrl: string, secondUrl: string) => Promise<void>) {
    const httpServers = [createServer(), createServer()];
    const closeFunctions = httpServers.map((httpServer) => attachCastRelay(httpServer, server));
    await Promise.all(httpServers.map((httpServer) => once(httpServer.listen(0, '127.0.0.1'), 'listening')));
    const [firstUrl, secondUrl] = httpServers.map(
      (httpServer) => `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    );
    try {
      await scenario(firstUrl, secondUrl);
    } finally {
      await Promise.all(closeFunctions.map((closeRelay) => closeRelay()));
    }
  }

  function openSocket(url: string, auth: object) {
    const socket = io(url, { path: CAST_SOCKET_PATH, transports: ['websocket'], forceNew: true, auth });
    onTestFinished(() => void socket.disconnect());
    return socket;
  }

  async function connectClient(url: string, role: string, channelId: string = CHANNEL_ID) {
    const socket = openSocket(url, { role, channelId });
    const received: unknown[][] = [];
    socket.onAny((...message) => received.push(message));
    await new Promise<void>((resolve) => socket.once('connect', resolve));
    return { socket, received };
  }

  /** Repeats a message as the heartbeat does, because a new process starts listening asynchronously. */
  async function emitUntilReceived(sender: Socket, message: [string, ...unknown[]], received: unknown[][]) {
    await vi.waitFor(() => {
      if (received.length === 0) sender.emit(...message);
      expect(received).not.toEqual([]);
    }, WAIT_OPTIONS);
  }

  test('carries a frame to a TV on another process', () =>
    withRelays(async (firstUrl, secondUrl) => {
      const [phone, tv] = await Promise.all([
        connectClient(firstUrl, 'phone'),
        connectClient(secondUrl, 'tv'),
      ]);
      await emitUntilReceived(phone.socket, ['frame', frame], tv.received);
      expect(tv.received[0]).toEqual(['frame', frame]);
    }));

  test("carries a TV's acknowledgement to the phone", () =>
    withRelays(async (firstUrl, secondUrl) => {
      const [phone, tv] = await Promise.all([
        connectClient(firstUrl, 'phone'),
        connectClient(secondUrl, 'tv'),
      ]);
      await emitUntilReceived(tv.socket, ['acknowledge'], phone.received);
      expect(phone.received[0]).toEqual(['acknowledge']);
    }));

  test('removes properties that the protocol does not declare', () =>
    withRelays(async (url) => {
      const [phone, tv] = await Promise.all([connectClient(url, 'phone'), connectClient(url, 'tv')]);
      const placement = { ...frame.view.placement, lat: -38.7, lng: -72.6, name: 'My plot' };
      await emitUntilReceived(
        phone.socket,
        ['frame', { ...frame, view: { ...frame.view, placement } }],
        tv.received,
      );
      expect(tv.received[0]).toEqual(['frame', frame]);
    }));

  test('drops a frame whose file is not a model version', () =>
    withRelays(async (url) => {
      const [phone, tv] = await Promise.all([connectClient(url, 'phone'), connectClient(url, 'tv')]);
      phone.socket.emit('frame', { ...frame, house: { ...frame.house, modelFileUrl: '/health' } });
      await emitUntilReceived(phone.socket, ['stop'], tv.received);
      expect(tv.received[0]).toEqual(['stop']);
    }));

  test('sends nothing to the TV of another channel', () =>
    withRelays(async (url) => {
      const otherChannelId = crypto.randomUUID();
      const [phone, tv] = await Promise.all([connectClient(url, 'phone'), connectClient(url, 'tv')]);
      const otherPhone = await connectClient(url, 'phone', otherChannelId);
      const otherTv = await connectClient(url, 'tv', otherChannelId);
      await emitUntilReceived(phone.socket, ['frame', frame], tv.received);
      await emitUntilReceived(otherPhone.socket, ['stop'], otherTv.received);
      expect(otherTv.received[0]).toEqual(['stop']);
    }));

  test('refuses a connection without a channel', () =>
    withRelays(async (url) => {
      const socket = openSocket(url, { role: 'tv' });
      const error = await new Promise<Error>((resolve) => socket.once('connect_error', resolve));
      expect(error.message).toContain('channelId');
    }));
});
