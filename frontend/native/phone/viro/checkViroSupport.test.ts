import { isARSupportedOnDevice } from '@reactvision/react-viro';
import { checkViroSupport } from './checkViroSupport';

jest.mock('@reactvision/react-viro', () => require('../../../testing/viroMock'));

const isSupportedMock = jest.mocked(isARSupportedOnDevice);
beforeEach(() => isSupportedMock.mockReset());

test("Android's UNSUPPORTED rejection means false", async () => {
  isSupportedMock.mockRejectedValue(new Error('UNSUPPORTED'));

  await expect(checkViroSupport()).resolves.toBe(false);
});

test('TRANSIENT and UNKNOWN are retried', async () => {
  isSupportedMock
    .mockRejectedValueOnce(new Error('TRANSIENT'))
    .mockRejectedValueOnce(new Error('UNKNOWN'))
    .mockResolvedValue({ isARSupported: true });

  await expect(checkViroSupport()).resolves.toBe(true);
});

test('a check that stays unknown rejects rather than calling the phone unsupported', async () => {
  isSupportedMock.mockRejectedValue(new Error('UNKNOWN'));

  await expect(checkViroSupport()).rejects.toThrow('UNKNOWN');
});
