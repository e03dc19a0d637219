import { errors } from '../locales/en/errors';
import { ApiError } from '../services/ApiError';
import { DeviceStorageError } from '../services/DeviceStorageError';
import { i18n } from '../services/i18n';

function isKnownCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

/** The translated text for an error. Raw error text never reaches a user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof DeviceStorageError) return i18n.t('errors.deviceStorageFull');
  const code = error instanceof ApiError && isKnownCode(error.code) ? error.code : 'unknown';
  return i18n.t(`errors.${code}`);
}
