import { createHash, randomBytes, randomInt } from 'node:crypto';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** An unkeyed hash, for a value that is too long to guess. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function createRandomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function createRandomDigits(length: number): string {
  return createRandomText('0123456789', length);
}
