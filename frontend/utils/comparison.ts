import type { ModelSummary } from '../types/catalog';

type PriceMismatch = 'currency' | 'scope' | null;

/** Prices can be ranked only when they share both a currency and a scope. */
export function getPriceMismatch(models: Pick<ModelSummary, 'currency' | 'priceScope'>[]): PriceMismatch {
  if (new Set(models.map((model) => model.currency)).size > 1) return 'currency';
  if (new Set(models.map((model) => model.priceScope)).size > 1) return 'scope';
  return null;
}

/** The indexes of the best value; none when all values are equal. */
export function findBestIndexes(values: number[], best: 'highest' | 'lowest'): number[] {
  const bestValue = best === 'highest' ? Math.max(...values) : Math.min(...values);
  const indexes = values.flatMap((value, index) => (value === bestValue ? [index] : []));
  return indexes.length === values.length ? [] : indexes;
}
