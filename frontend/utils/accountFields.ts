import { z } from 'zod';
import { isPhoneNumber, normalizeEmail } from '../../backend/src/rules/account';
import { i18n } from '../services/i18n';

// A failed check's message is its key under `account.fieldErrors`. The inputs enforce the maximum lengths.

export const nameField = z.string().trim().min(1, 'name');
export const emailField = z.string().overwrite(normalizeEmail).check(z.email('email'));
export const phoneField = z
  .string()
  .trim()
  .refine((phone) => phone === '' || isPhoneNumber(phone), 'phone');

type FieldName = 'name' | 'email' | 'phone' | 'regionLabel' | 'startMonth' | 'message';

export function getFieldError(error: { message?: string } | undefined): string | undefined {
  return error && i18n.t(`account.fieldErrors.${error.message as FieldName}`);
}
