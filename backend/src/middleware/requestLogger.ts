import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs no URL, header or address: queries hold coordinates, and paths can hold single-use tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  const summarizeRequest = (request: Request, response: Response): object => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
  });

  return pinoHttp<Request, Response>({
    logger,
    genReqId: () => randomUUID(),
    quietReqLogger: true,
    quietResLogger: true,
    customSuccessObject: (request, response, { responseTime }) => ({
      ...summarizeRequest(request, response),
      durationMs: responseTime,
    }),
    customErrorObject: (request, response, error, { responseTime }) => ({
      ...summarizeRequest(request, response),
      durationMs: responseTime,
      err: error,
    }),
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
