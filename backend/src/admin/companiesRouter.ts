import { Router, type Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { parseInput } from '../http/apiError.ts';
import { renderPage } from '../pages/renderPage.ts';
import {
  COMPANY_FILTERS,
  countCompanies,
  listCompanies,
} from '../repositories/admin/companyListRepository.ts';
import { listServiceRegions } from '../repositories/serviceRegionRepository.ts';
import { listEditorModels } from '../repositories/console/editorModelRepository.ts';
import { listCompanyUsers } from '../repositories/userRepository.ts';
import { idParamsSchema } from '../schemas/commonSchemas.ts';
import { getImageUrl, getLogoUrl } from '../services/catalogFiles.ts';
import { changeCompany, getCompanyRecord } from '../services/console/changeCompany.ts';
import { changeModel } from '../services/console/changeModel.ts';
import { companyActions, MAX_REASON_LENGTH, modelActions } from './companyActions.ts';

const PAGE_SIZE = 50;

const listQuerySchema = z.object({
  filter: z.enum(COMPANY_FILTERS).default('review'),
  q: z.string().trim().default(''),
  offset: z.coerce.number().int().min(0).default(0),
});
const modelKeySchema = z.object({ companyId: z.uuid(), modelId: z.uuid() });

export function createCompaniesRouter(dependencies: Dependencies): Router {
  const { database, clock, logger } = dependencies;
  const router = Router();

  function finishAction(
    response: Response,
    action: string,
    target: { companyId: string; modelId?: string },
  ): void {
    logger.info({ adminEmail: response.locals.adminEmail, action, ...target }, 'Admin action applied');
    response.redirect(303, `/admin/companies/${target.companyId}?done=${action}`);
  }

  router.get('/', async (request, response) => {
    const { filter, q, offset } = parseInput(listQuerySchema, request.query);
    const rows = await listCompanies(
      database,
      { filter, searchText: q, offset, limit: PAGE_SIZE + 1 },
      clock.now(),
    );
    const nextPageQuery = new URLSearchParams({ filter, q, offset: String(offset + PAGE_SIZE) });
    renderPage(response, 'admin/companies', {
      filter,
      searchText: q,
      counts: await countCompanies(database, clock.now()),
      companies: rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, logoUrl: getLogoUrl(row.logoImageId) })),
      nextPageUrl: rows.length > PAGE_SIZE ? `/admin/companies?${nextPageQuery}` : null,
    });
  });

  router.get('/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const models = await listEditorModels(database, id);
    renderPage(response, 'admin/company', {
      company: await getCompanyRecord(dependencies, id),
      members: await listCompanyUsers(database, id),
      regionNames: (await listServiceRegions(database, id)).map(({ adminName }) => adminName),
      models: models
        .filter(({ status }) => status !== 'draft')
        .map((model) => ({ ...model, thumbnailUrl: getImageUrl(model.imageIds[0], 'thumbnail') })),
      notice: { ...companyActions, ...modelActions }[String(request.query.done)]?.notice,
      maxReasonLength: MAX_REASON_LENGTH,
    });
  });

  for (const [name, action] of Object.entries(companyActions)) {
    router.post(`/:id/${name}`, async (request, response) => {
      const { id } = parseInput(idParamsSchema, request.params);
      await changeCompany(dependencies, id, (company, scoped) => action.apply(company, request.body, scoped));
      finishAction(response, name, { companyId: id });
    });
  }

  for (const [name, action] of Object.entries(modelActions)) {
    router.post(`/:companyId/models/:modelId/${name}`, async (request, response) => {
      const key = parseInput(modelKeySchema, request.params);
      await changeModel(dependencies, key, (model, scoped) => action.apply(model, request.body, scoped));
      finishAction(response, name, key);
    });
  }

  return router;
}
