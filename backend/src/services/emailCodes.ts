import { timingSafeEqual } from 'node:crypto';
import type { Config } from '../config.ts';
import type { Database } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { createEmailCodeMail } from '../mail/emailCodeMail.ts';
import {
  deleteUnattemptedCode,
  insertEmailCode,
  listCodesOfAddress,
  listCodesOfIp,
  lockEmailCodeKeys,
  markCodeUsed,
  recordAttempt,
} from '../repositories/emailCodeRepository.ts';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  EMAIL_CODE_MAX_ATTEMPTS,
  EMAIL_CODE_RESEND_GAP_S,
  type Language,
} from '../rules/account.ts';
import type { EmailChallenge } from '../schemas/accountSchemas.ts';
import { HOUR_MS, MINUTE_MS } from '../time.ts';
import { createKeyedHash, hashIpAddress } from './authSecret.ts';
import { createRandomDigits, createRandomText } from './tokens.ts';

export const EMAIL_CODE_LIMIT_WINDOW_MS = HOUR_MS;
const MAX_UNUSED_CODES_PER_ADDRESS = 5;
/** No digits, so that a reference is never taken for the code, and no vowels, so that it spells no word. */
const REFERENCE_ALPHABET = 'BCDFGHJKLMNPQRSTVWXZ';
const REFERENCE_LENGTH = 3;

/** A code works only for the purpose that it was sent for. `email` must be normalized. */
interface CodeTarget {
  purpose: 'app' | 'admin';
  email: string;
}

/** Throws an ApiError: 429 resendTooSoon or tooManyCodes, both with retryAfterS, or 503 mailUnavailable. */
export async function sendEmailCode(
  { config, clock, database, mailer, logger }: Dependencies,
  { language, ipAddress, ...target }: CodeTarget & { language: Language; ipAddress: string | undefined },
): Promise<EmailChallenge> {
  const code = createRandomDigits(EMAIL_CODE_LENGTH);
  const reference = createRandomText(REFERENCE_ALPHABET, REFERENCE_LENGTH);
  const ipHash = hashIpAddress(config, ipAddress);

  const codeId = await database.transaction().execute(async (transaction) => {
    await lockEmailCodeKeys(transaction, target.email, ipHash);
    const now = clock.now();
    await checkSendLimits(transaction, config, target, ipHash, now);
    const codeHash = hashCode(config, target, code).toString('hex');
    return insertEmailCode(transaction, { ...target, ipHash, codeHash, createdAt: now });
  });

  // Sent directly, because a job would store the code in plain text.
  try {
    await mailer.sendMail(createEmailCodeMail(language, { to: target.email, code, reference }));
  } catch (error) {
    logger.error({ err: error }, 'Sending an e-mail code failed');
    await deleteUnattemptedCode(database, codeId);
    throw new ApiError(503, 'mailUnavailable', 'The mail server did not accept the message');
  }
  return { reference, resendAfterS: EMAIL_CODE_RESEND_GAP_S };
}

/** Uses up the code, or throws an ApiError: 422 codeIncorrect with attemptsLeft, or 422 codeExpired. */
export async function verifyEmailCode(
  { config, clock, database }: Dependencies,
  { code, ...target }: CodeTarget & { code: string },
): Promise<void> {
  const validSince = new Date(clock.now().getTime() - EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS);
  const [newestCode] = await listCodesOfAddress(database, target, validSince);
  const attemptCount = newestCode && (await recordAttempt(database, newestCode.id, EMAIL_CODE_MAX_ATTEMPTS));
  if (!attemptCount) throw createCodeExpiredError();

  if (!timingSafeEqual(hashCode(config, target, code), Buffer.from(newestCode.codeHash, 'hex'))) {
    const attemptsLeft = EMAIL_CODE_MAX_ATTEMPTS - attemptCount;
    const message = `code is incorrect; ${attemptsLeft} attempts are left`;
    throw new ApiError(422, 'codeIncorrect', message, { code: 'invalid' }, { attemptsLeft });
  }
  if (!(await markCodeUsed(database, newestCode.id))) throw createCodeExpiredError();
}

async function checkSendLimits(
  transaction: Database,
  config: Config,
  target: CodeTarget,
  ipHash: string,
  now: Date,
): Promise<void> {
  const checkElapsed = (
    errorCode: string,
    row: { createdAt: Date } | undefined,
    durationMs: number,
  ): void => {
    const retryAfterS = row ? Math.ceil((row.createdAt.getTime() + durationMs - now.getTime()) / 1000) : 0;
    if (retryAfterS <= 0) return;
    throw new ApiError(429, errorCode, `Another code can be sent in ${retryAfterS} s`, undefined, {
      retryAfterS,
    });
  };

  const windowStart = new Date(now.getTime() - EMAIL_CODE_LIMIT_WINDOW_MS);
  const ipCodes = await listCodesOfIp(transaction, ipHash, windowStart);
  const addressCodes = await listCodesOfAddress(transaction, target, windowStart);
  // A used code proves that the owner asked for it, so it does not limit that owner's next sign-in.
  const unusedCodes = addressCodes.filter(({ isUsed }) => !isUsed);

  checkElapsed('tooManyCodes', ipCodes[config.EMAIL_CODES_PER_IP_PER_HOUR - 1], EMAIL_CODE_LIMIT_WINDOW_MS);
  checkElapsed('tooManyCodes', unusedCodes[MAX_UNUSED_CODES_PER_ADDRESS - 1], EMAIL_CODE_LIMIT_WINDOW_MS);
  checkElapsed('resendTooSoon', unusedCodes[0], EMAIL_CODE_RESEND_GAP_S * 1000);
}

function hashCode(config: Config, { purpose, email }: CodeTarget, code: string): Buffer {
  return createKeyedHash(config, ['emailCode', purpose, email, code]);
}

function createCodeExpiredError(): ApiError {
  return new ApiError(422, 'codeExpired', 'email has no valid code; request a new one', { code: 'expired' });
}
