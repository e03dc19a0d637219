import type { Dependencies } from '../../dependencies.ts';
import type { ModelKey } from '../../repositories/console/editorModelRepository.ts';
import { findUploadTarget, saveUploadLink } from '../../repositories/console/uploadLinkRepository.ts';
import { UPLOAD_LINK_LIFETIME_MINUTES } from '../../rules/console.ts';
import type { UploadLink } from '../../schemas/consoleModelSchemas.ts';
import { MINUTE_MS } from '../../time.ts';
import { createRandomText, hashToken } from '../tokens.ts';
import { getModelRow } from './changeModel.ts';

/** The code is typed on a computer, so look-alike characters are absent. Twelve characters hold 57 bits. */
const CODE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';

function createCode(): string {
  const createGroup = (): string => createRandomText(CODE_ALPHABET, 4);
  return [createGroup(), createGroup(), createGroup()].join('-');
}

function hashCode(code: string): string {
  return hashToken(code.toUpperCase().replace(/[\s-]/g, ''));
}

export async function issueUploadLink(
  dependencies: Dependencies,
  key: ModelKey,
  userId: string,
): Promise<UploadLink> {
  const { config, clock, database } = dependencies;
  const model = await getModelRow(dependencies, key);
  const code = createCode();
  const expiresAt = new Date(clock.now().getTime() + UPLOAD_LINK_LIFETIME_MINUTES * MINUTE_MS);
  await saveUploadLink(database, { modelId: model.id, codeHash: hashCode(code), userId, expiresAt });

  const pageUrl = new URL('/upload', config.PUBLIC_URL).href;
  return { url: `${pageUrl}?code=${code}`, pageUrl, code, expiresAt: expiresAt.toISOString() };
}

export function resolveUploadCode(
  { database, clock }: Dependencies,
  code: string,
): ReturnType<typeof findUploadTarget> {
  return findUploadTarget(database, hashCode(code), clock.now());
}
