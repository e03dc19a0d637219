import path from 'node:path';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { createNotFoundError } from '../http/apiError.ts';
import { sendObject } from '../http/sendObject.ts';
import { optionalUser } from '../middleware/permissions.ts';
import { findImageAccess, findVersionAccess, type FileAccess } from '../repositories/fileAccessRepository.ts';
import { getImageDirectoryKey, getVersionDirectoryKey } from '../services/catalogFiles.ts';

const imageParamsSchema = z.object({ id: z.uuid(), fileName: z.enum(['full.webp', 'thumbnail.webp']) });
const versionParamsSchema = z.object({
  id: z.uuid(),
  fileName: z.string().regex(/^(model\.glb|glass\.glb|shade\.json|plan-\d{1,2}\.png)$/),
});

/** Serves the catalog's images and model files. Unpublished ones exist only for their company's members. */
export function createFilesRouter(dependencies: Dependencies): Router {
  const { database, objectStore } = dependencies;

  async function sendFile(
    request: Request,
    response: Response,
    key: string,
    access: FileAccess | undefined,
  ): Promise<void> {
    if (!access) throw createNotFoundError('File');
    if (!access.isPublic) {
      const user = await optionalUser.authorize(request, dependencies);
      if (user?.companyId !== access.companyId) throw createNotFoundError('File');
    }

    const type = path.extname(key);
    const isGzipped = type === '.glb' || type === '.json';
    await sendObject(request, response, objectStore, {
      key: isGzipped ? `${key}.gz` : key,
      type,
      isGzipped,
      cacheControl: access.isPublic ? 'public, max-age=31536000, immutable' : 'private, no-cache',
    });
  }

  return Router()
    .get('/files/images/:id/:fileName', async (request, response) => {
      const params = imageParamsSchema.safeParse(request.params).data;
      if (!params) throw createNotFoundError('File');
      const key = `${getImageDirectoryKey(params.id)}/${params.fileName}`;
      await sendFile(request, response, key, await findImageAccess(database, params.id));
    })
    .get('/files/versions/:id/:fileName', async (request, response) => {
      const params = versionParamsSchema.safeParse(request.params).data;
      if (!params) throw createNotFoundError('File');
      const key = `${getVersionDirectoryKey(params.id)}/${params.fileName}`;
      await sendFile(request, response, key, await findVersionAccess(database, params.id));
    });
}
