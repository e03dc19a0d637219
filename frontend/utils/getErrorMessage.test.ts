import { errors } from '../locales/en/errors';
import { createResponseError } from '../services/ApiError';
import { DeviceStorageError } from '../services/DeviceStorageError';
import { getErrorMessage } from './getErrorMessage';

test.each([
  [503, 'serviceUnavailable'],
  [507, 'storageFull'],
] as const)('status %i with code %s has its own text', (status, code) => {
  expect(getErrorMessage(createResponseError(status, { code, message: code }))).toBe(errors[code]);
});

test('a full phone has its own text', () => {
  expect(getErrorMessage(new DeviceStorageError('SQLITE_FULL'))).toBe(errors.deviceStorageFull);
});

test('the text of an unexpected error never reaches the user', () => {
  expect(getErrorMessage(new Error('stack trace'))).toBe(errors.unknown);
});
