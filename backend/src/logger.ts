import { pino, stdSerializers, type Logger } from 'pino';
import type { Config } from './config.ts';

export function createLogger(config: Config): Logger {
  return pino({
    level: config.LOG_LEVEL,
    serializers: { err: stdSerializers.err },
    // PostgreSQL errors quote the rejected row, which can hold personal data.
    redact: { paths: ['err.detail', 'err.where'], remove: true },
  });
}
