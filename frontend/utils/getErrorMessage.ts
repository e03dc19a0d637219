import { errors } from '../locales/en/errors';
import { ApiError } from '../services/ApiError';
import { DeviceStorageError } from '../services/DeviceStorageError';
import { i18n } from '../services/i18n';

function isKnownCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

/** The translated text for an API error code; a general text for a code that this build does not know. */
export function getErrorCodeMessage(code: string): string {
  return i18n.t(`errors.${isKnownCode(code) ? code : 'unknown'}`);
}

/** The translated text for an error. Raw error text never reaches a user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof DeviceStorageError) return getErrorCodeMessage('deviceStorageFull');
  return getErrorCodeMessage(error instanceof ApiError ? error.code : 'unknown');
}
