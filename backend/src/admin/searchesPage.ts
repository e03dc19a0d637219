import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { parseInput } from '../http/apiError.ts';
import { renderPage } from '../pages/renderPage.ts';
import {
  countSearches,
  listTopSearches,
  type SearchGroup,
} from '../repositories/admin/searchSummaryRepository.ts';
import { DAY_MS } from '../time.ts';

const querySchema = z.object({ days: z.coerce.number().int().min(1).max(365).default(30) });

function describeRange(min: unknown, max: unknown, unit: unknown): string | undefined {
  const [from, to] = [min, max].map((limit) =>
    typeof limit === 'number' ? limit.toLocaleString('en') : undefined,
  );
  if (from && to) return `${from}–${to} ${unit}`;
  if (from) return `From ${from} ${unit}`;
  return to && `Up to ${to} ${unit}`;
}

function describeFilters(filters: SearchGroup['filters']): string[] {
  const regionName = filters.adminName ? `${filters.adminName}, ${filters.countryCode}` : 'an unknown region';
  return [
    filters.q !== undefined && `“${filters.q}”`,
    filters.nearMe !== undefined && `In ${regionName}`,
    filters.bedrooms !== undefined && `Bedrooms: ${filters.bedrooms}`,
    filters.minBedrooms !== undefined && `Bedrooms: ${filters.minBedrooms} or more`,
    describeRange(filters.minAreaM2, filters.maxAreaM2, 'm²'),
    describeRange(filters.minPrice, filters.maxPrice, filters.currency) ?? filters.currency,
  ].filter((label) => typeof label === 'string');
}

export function createSearchesPage({ database, clock }: Dependencies): RequestHandler {
  return async (request, response) => {
    const { days } = parseInput(querySchema, request.query);
    const since = new Date(clock.now().getTime() - days * DAY_MS);
    const listSearches = async (isEmptyOnly: boolean): Promise<object[]> => {
      const groups = await listTopSearches(database, since, { isEmptyOnly });
      return groups.map(({ filters, searchCount }) => ({ labels: describeFilters(filters), searchCount }));
    };
    renderPage(response, 'admin/searches', {
      dayCount: days,
      ...(await countSearches(database, since)),
      topSearches: await listSearches(false),
      topEmptySearches: await listSearches(true),
    });
  };
}
