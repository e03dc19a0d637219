import { Router, type Request } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { createNotFoundError } from '../http/apiError.ts';
import { getRequestLanguage } from '../http/getRequestLanguage.ts';
import { withUploadedFile } from '../http/upload.ts';
import { renderPage } from '../pages/renderPage.ts';
import { uploadPageText } from '../pages/uploadPageText.ts';
import { MAX_UPLOAD_BYTES } from '../rules/modelImport.ts';
import { getModelRow } from '../services/console/changeModel.ts';
import { getWorkingContent } from '../services/console/modelContent.ts';
import { importUploadedFile } from '../services/console/queueImport.ts';
import { resolveUploadCode } from '../services/console/uploadLinks.ts';

const getCode = ({ query }: Request): string => (typeof query.code === 'string' ? query.code : '');

/** The page where a member drops a 3D file on a computer. The code is its only credential. */
export function createUploadPageRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const language = getRequestLanguage(request);
    const page = { language, text: uploadPageText[language] };
    const code = getCode(request);
    const target = await resolveUploadCode(dependencies, code);
    if (!target) {
      return renderPage(response.status(code ? 404 : 200), 'upload/enterCode', {
        ...page,
        isCodeRefused: code !== '',
      });
    }
    const modelName = getWorkingContent(await getModelRow(dependencies, target)).specs.name;
    renderPage(response, 'upload/dropFile', {
      ...page,
      ...target,
      modelName,
      code,
      maxBytes: MAX_UPLOAD_BYTES,
    });
  });

  router.post('/', async (request, response) => {
    const target = await resolveUploadCode(dependencies, getCode(request));
    if (!target) throw createNotFoundError('Upload link');
    await withUploadedFile(request, response, { maxSizeBytes: MAX_UPLOAD_BYTES }, (file) =>
      importUploadedFile(dependencies, target, file),
    );
    response.status(202).end();
  });

  return router;
}
