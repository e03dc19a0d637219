import type { ModelSummary } from '../types/catalog';

/** Drops the fields that a `ModelDetail` adds, of which the manifest alone can be tens of kilobytes. */
export function toModelSummary(model: ModelSummary): ModelSummary {
  const {
    id,
    name,
    company,
    areaM2,
    bedrooms,
    bathrooms,
    floors,
    price,
    currency,
    priceScope,
    priceDate,
    coverImage,
  } = model;
  return {
    id,
    name,
    company: { id: company.id, name: company.name },
    areaM2,
    bedrooms,
    bathrooms,
    floors,
    price,
    currency,
    priceScope,
    priceDate,
    coverImage,
  };
}
