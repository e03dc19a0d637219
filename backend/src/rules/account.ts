export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MAX_PERSON_NAME_LENGTH = 80;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 30;

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const EMAIL_CODE_MAX_ATTEMPTS = 5;
export const EMAIL_CODE_RESEND_GAP_S = 60;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Keeps only the digits, so that a pasted "123 456" or "123-456" is accepted. */
export function normalizeEmailCode(code: string): string {
  return code.replace(/\D/g, '');
}

/** Accepts 6 to 15 digits (the E.164 maximum) with a leading plus sign and the usual separators. */
export function isPhoneNumber(phone: string): boolean {
  const digitCount = phone.replace(/\D/g, '').length;
  return /^\+?[\d ().-]+$/.test(phone) && digitCount >= 6 && digitCount <= 15;
}
