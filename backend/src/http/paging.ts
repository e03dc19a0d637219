import type { z } from 'zod';
import { createValidationError } from './apiError.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Builds a page from a query for `limit + 1` rows; the extra row shows that another page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(items[limit - 1]))).toString('base64url'),
  };
}

/** Returns the sort key that `createPage` encoded, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError('cursor must be a nextCursor of the same query', { cursor: 'invalid' });
  }
}
