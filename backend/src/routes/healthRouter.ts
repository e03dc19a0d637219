import { Router } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { checkDatabase } from '../repositories/healthRepository.ts';

export function createHealthRouter({ database }: Dependencies): Router {
  return Router().get('/health', async (_request, response) => {
    await checkDatabase(database).catch(() => {
      throw new ApiError(503, 'serviceUnavailable', 'The database is unreachable');
    });
    response.json({ status: 'ok' });
  });
}
