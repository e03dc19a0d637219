import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { constants, getPriority, setPriority } from 'node:os';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { ImportRequest } from './importModel.ts';
import type { ProcessMessage, ProcessRequest } from './importProcess.ts';
import type { ModelManifest } from './manifestSchema.ts';
import { ModelImportError } from './ModelImportError.ts';

export interface ProcessLimits {
  timeoutMs: number;
  memoryLimitMb: number;
}

export const DEFAULT_PROCESS_LIMITS: ProcessLimits = { timeoutMs: 300_000, memoryLimitMb: 2000 };

// This module is a .ts file in development and tests, and a .js file in the compiled build.
const extension = extname(import.meta.url);
const entryPath = fileURLToPath(new URL(`importProcess${extension}`, import.meta.url));
const loaderArguments =
  extension === '.ts' ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href] : [];

function createExitError(
  signal: NodeJS.Signals | null,
  hasTimedOut: boolean,
  limits: ProcessLimits,
): ModelImportError {
  if (hasTimedOut) {
    const limitSeconds = limits.timeoutMs / 1000;
    return new ModelImportError('timeout', `The import exceeded the limit of ${limitSeconds} s`, {
      limitSeconds,
    });
  }
  // The watchdog and the kernel send SIGKILL; V8 aborts when its heap is full.
  if (signal === 'SIGKILL' || signal === 'SIGABRT') {
    const limitMb = limits.memoryLimitMb;
    return new ModelImportError('outOfMemory', `The import exceeded the limit of ${limitMb} MB`, { limitMb });
  }
  return new ModelImportError(
    'internalError',
    `The import process exited without a result; signal is ${signal}`,
  );
}

/** Runs `importModel` in a child process, so that no upload can stall or crash the caller. */
export async function runImportProcess(
  { onProgress, ...request }: ImportRequest,
  limits: ProcessLimits = DEFAULT_PROCESS_LIMITS,
): Promise<ModelManifest> {
  const child = fork(entryPath, {
    execArgv: [...loaderArguments, `--max-old-space-size=${limits.memoryLimitMb}`],
    // The child parses untrusted files and needs none of the server's secrets.
    env: {},
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: limits.timeoutMs,
  });
  // Requests on the same machine come first. A higher value is a lower priority, and only root may reduce it.
  if (child.pid) setPriority(child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  const messages: ProcessMessage[] = [];
  child.on('message', (message: ProcessMessage) => {
    messages.push(message);
    if (message.type === 'progress') onProgress?.(message.progress);
  });
  child.send({ ...request, memoryLimitMb: limits.memoryLimitMb } satisfies ProcessRequest);

  await once(child, 'close');
  const outcome = messages.at(-1);
  if (outcome?.type === 'result') return outcome.manifest;
  if (outcome?.type === 'error')
    throw new ModelImportError(outcome.code, outcome.message, outcome.parameters);
  throw createExitError(child.signalCode, child.killed, limits);
}
