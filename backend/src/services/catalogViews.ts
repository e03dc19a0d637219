import type { CatalogEntry } from '../repositories/catalogRepository.ts';
import type { CompanyRow } from '../repositories/companyDirectoryRepository.ts';
import type { ListedModelRow } from '../repositories/modelDetailRepository.ts';
import type { Company } from '../schemas/companySchemas.ts';
import type { ModelDetail, ModelSummary } from '../schemas/modelSchemas.ts';
import { getImageUrl, getLogoUrl, toModelImage, toModelVersion } from './catalogFiles.ts';

// These keep columns that the API does not declare; the route's response schema drops them.

export function toCompany(company: CompanyRow): Company {
  return { ...company, logoUrl: getLogoUrl(company.logoImageId) };
}

export function toModelSummary(entry: CatalogEntry): ModelSummary {
  return {
    ...entry,
    company: { id: entry.companyId, name: entry.companyName },
    coverImage: toModelImage({ id: entry.coverImageId, blurhash: entry.coverBlurhash }),
  };
}

export function toModelDetail(model: ListedModelRow, company: CompanyRow): ModelDetail {
  const version = toModelVersion({ ...model, id: model.versionId });
  return {
    ...model,
    ...toModelSummary(model),
    company: toCompany(company),
    images: model.images.map(toModelImage),
    planImageUrl: model.planImageId ? getImageUrl(model.planImageId, 'full') : version.planImageUrls[0],
    version,
  };
}
