import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ModelSummary } from '../types/catalog';

export const MAX_PRICE_AGE_DAYS = 180;

export function getPriceAgeDays(priceDate: string, now: Date = new Date()): number {
  return differenceInCalendarDays(now, parseISO(priceDate));
}

export function isPriceOutdated(priceDate: string, now: Date = new Date()): boolean {
  return getPriceAgeDays(priceDate, now) > MAX_PRICE_AGE_DAYS;
}

export function getPricePerM2({ price, areaM2 }: Pick<ModelSummary, 'price' | 'areaM2'>): number {
  return Math.round(price / areaM2);
}
