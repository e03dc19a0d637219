// Forms use Zod's version 3 API: Metro does not tree-shake, and version 4 would add all its locales to the bundle.
import { z } from 'zod/v3';
import { isPhoneNumber, normalizeEmail } from '../../backend/src/rules/account';
import { i18n } from '../services/i18n';

// A failed check's message is its key under `account.fieldErrors`. The inputs enforce the maximum lengths.

export const nameField = z.string().trim().min(1, 'name');
export const emailField = z.string().transform(normalizeEmail).pipe(z.string().email('email'));
export const phoneField = z
  .string()
  .trim()
  .refine((phone) => phone === '' || isPhoneNumber(phone), 'phone');

type FieldName = 'name' | 'email' | 'phone' | 'regionLabel' | 'startMonth' | 'message';

export function getFieldError(error: { message?: string } | undefined): string | undefined {
  return error && i18n.t(`account.fieldErrors.${error.message as FieldName}`);
}
