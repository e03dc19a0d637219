import { z } from 'zod';
import {
  EMAIL_CODE_LENGTH,
  isPhoneNumber,
  LANGUAGES,
  MAX_EMAIL_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  normalizeEmail,
  normalizeEmailCode,
} from '../rules/account.ts';

const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export const emailSchema = z.string().overwrite(normalizeEmail).max(MAX_EMAIL_LENGTH).check(z.email());
export const personNameSchema = z.string().trim().min(1).max(MAX_PERSON_NAME_LENGTH);
export const phoneSchema = z.string().trim().max(MAX_PHONE_LENGTH).refine(isPhoneNumber, 'invalid');
export const emailCodeSchema = z.string().overwrite(normalizeEmailCode).length(EMAIL_CODE_LENGTH);

const providerTokenSchema = z.string().min(1).max(8_000);
const requestLanguageSchema = languageSchema.optional().describe('Defaults to the Accept-Language header');
const confirmationCodeSchema = emailCodeSchema
  .optional()
  .describe('A code from /auth/email/start; needed once, after the error emailConfirmationRequired');

export const userSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string().describe('Empty until the user or a provider gives one'),
    email: z.string(),
    phone: z.string().nullable(),
    language: languageSchema,
    role: z.enum(['dreamer', 'companyMember']),
    companyId: z.uuid().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'User' });

export const userChangesSchema = z
  .object({ displayName: personNameSchema, phone: phoneSchema.nullable(), language: languageSchema })
  .partial()
  .meta({ id: 'UserChanges' });

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignInResult' });

export const signInProvidersSchema = z
  .object({ google: z.boolean(), apple: z.boolean() })
  .meta({ id: 'SignInProviders' });

export const emailStartSchema = z.object({ email: emailSchema, language: requestLanguageSchema });

export const emailChallengeSchema = z
  .object({
    reference: z.string().describe('Also printed in the message, to tell it from earlier ones'),
    resendAfterS: z.int(),
  })
  .meta({ id: 'EmailChallenge' });

export const emailVerifySchema = emailStartSchema.extend({ code: emailCodeSchema });

export const googleSignInSchema = z.object({
  idToken: providerTokenSchema,
  emailCode: confirmationCodeSchema,
  language: requestLanguageSchema,
});

export const appleSignInSchema = z.object({
  identityToken: providerTokenSchema,
  authorizationCode: providerTokenSchema,
  nonce: z.string().min(16).max(200).describe('The value whose SHA-256 hash, in hex, was given to Apple'),
  displayName: z.string().max(500).optional().describe('Apple gives the name to the app only, and only once'),
  language: requestLanguageSchema,
});

export type User = z.infer<typeof userSchema>;
export type UserChanges = z.infer<typeof userChangesSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
export type SignInProviders = z.infer<typeof signInProvidersSchema>;
export type EmailStart = z.infer<typeof emailStartSchema>;
export type EmailChallenge = z.infer<typeof emailChallengeSchema>;
export type EmailVerify = z.infer<typeof emailVerifySchema>;
export type GoogleSignIn = z.infer<typeof googleSignInSchema>;
export type AppleSignIn = z.infer<typeof appleSignInSchema>;
