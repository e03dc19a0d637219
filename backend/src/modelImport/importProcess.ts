// Entry point of the child process that `runImportProcess` starts.
import { Worker } from 'node:worker_threads';
import { importModel, type ImportProgress, type ImportRequest } from './importModel.ts';
import type { ImportErrorCode, ModelManifest } from './manifestSchema.ts';
import { type ErrorParameters, ModelImportError } from './ModelImportError.ts';

export interface ProcessRequest extends Omit<ImportRequest, 'onProgress'> {
  memoryLimitMb: number;
}

export type ProcessMessage =
  | { type: 'progress'; progress: ImportProgress }
  | { type: 'result'; manifest: ModelManifest }
  | { type: 'error'; code: ImportErrorCode; message: string; parameters: ErrorParameters };

// V8's heap limit covers neither buffers nor WebAssembly memory, and the import blocks the main thread,
// so a second thread watches the resident size. It also ends the process if the parent has exited.
const WATCHDOG_SOURCE = `
  const { limitBytes, parentPid } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > limitBytes || process.ppid !== parentPid) process.kill(process.pid, 'SIGKILL');
  }, 50);
`;

function sendMessage(message: ProcessMessage): void {
  process.send?.(message);
}

async function runRequest({ memoryLimitMb, ...request }: ProcessRequest): Promise<ProcessMessage> {
  const workerData = { limitBytes: memoryLimitMb * 1e6, parentPid: process.ppid };
  new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData });
  try {
    const onProgress = (progress: ImportProgress): void => sendMessage({ type: 'progress', progress });
    return { type: 'result', manifest: await importModel({ ...request, onProgress }) };
  } catch (error) {
    const { code, message, parameters } =
      error instanceof ModelImportError
        ? error
        : new ModelImportError('internalError', error instanceof Error ? String(error.stack) : String(error));
    return { type: 'error', code, message, parameters };
  }
}

process.once('message', (request: ProcessRequest) => {
  void runRequest(request).then((message) => process.send?.(message, () => process.exit()));
});
