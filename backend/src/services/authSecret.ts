import { createHmac } from 'node:crypto';
import { ipKeyGenerator } from 'express-rate-limit';
import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Config } from '../config.ts';

/** `parts[0]` names the use, so that hashes made for different uses never match. */
export function createKeyedHash(config: Config, parts: string[]): Buffer {
  return createHmac('sha256', config.AUTH_SECRET).update(JSON.stringify(parts)).digest();
}

/** Identifies an IPv4 address, or an IPv6 /56 network, without storing it. */
export function hashIpAddress(config: Config, ipAddress: string | undefined): string {
  return createKeyedHash(config, ['ip', ipKeyGenerator(ipAddress ?? '')]).toString('hex');
}

export function encryptSecret(config: Config, plaintext: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(plaintext))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(createKeyedHash(config, ['encryptionKey']));
}

export async function decryptSecret(config: Config, ciphertext: string): Promise<string> {
  const { plaintext } = await compactDecrypt(ciphertext, createKeyedHash(config, ['encryptionKey']));
  return Buffer.from(plaintext).toString();
}
