import type { ModelSummary } from '../types/catalog';

export function createModelSummary(overrides: Partial<ModelSummary> = {}): ModelSummary {
  return {
    id: 'model-1',
    name: 'Casa Lenga',
    company: { id: 'company-1', name: 'Bosque Lento' },
    areaM2: 120,
    bedrooms: 3,
    bathrooms: 2,
    floors: 1,
    price: 90_000_000,
    currency: 'CLP',
    priceScope: 'turnkey',
    priceDate: '2026-06-01',
    coverImage: { url: '/files/cover.webp', thumbnailUrl: '/files/cover-small.webp', blurhash: '' },
    ...overrides,
  };
}

export function createModelPage(items: ModelSummary[]) {
  return { items, nextCursor: null, resultCount: items.length, isResultCountCapped: false };
}
