import { createValidationError } from '../../http/apiError.ts';
import { HOUR_MS, toIsoDate } from '../../time.ts';

/** The offset of the earliest time zone, where the next calendar day starts first. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MIN_PRICE_DATE = '2000-01-01';

export function checkPriceDate(priceDate: string, now: Date): void {
  const maxDate = toIsoDate(new Date(now.getTime() + MAX_UTC_OFFSET_MS));
  if (priceDate < MIN_PRICE_DATE || priceDate > maxDate) {
    const message = `priceDate must be between ${MIN_PRICE_DATE} and ${maxDate}; received ${priceDate}`;
    throw createValidationError(message, { priceDate: 'invalid' });
  }
}
