import { randomUUID } from 'node:crypto';
import { readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Logger } from 'pino';
import { HOUR_MS } from './time.ts';

const NAME_PREFIX = 'sunplot-temporary-';
/** Longer than any request or import, so that processes can share a temporary directory. */
const STALE_AGE_MS = HOUR_MS;
const CLEANUP_INTERVAL_MS = 15 * 60_000;

/** A name for a file or directory in the system's temporary directory that the cleanup recognizes. */
export function createTemporaryName(): string {
  return NAME_PREFIX + randomUUID();
}

async function deleteStaleTemporaryFiles(): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    if (!name.startsWith(NAME_PREFIX)) continue;
    const filePath = path.join(tmpdir(), name);
    // Its owner may have removed it since the listing.
    const stats = await stat(filePath).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > STALE_AGE_MS)
      await rm(filePath, { recursive: true, force: true });
  }
}

/** Deletes what a killed process left behind. A timer and not a job, because each machine has its own files. */
export function startTemporaryFileCleanup(logger: Logger): void {
  const runCleanup = (): Promise<void> =>
    deleteStaleTemporaryFiles().catch((error: unknown) =>
      logger.warn({ err: error }, 'Temporary files were not deleted'),
    );
  void runCleanup();
  setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref();
}
