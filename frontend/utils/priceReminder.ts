import { format } from 'date-fns/format';
import type { ConsoleModelSummary } from '../types/console';
import { getPriceAgeDays, MAX_PRICE_AGE_DAYS } from './price';

const REMINDER_LEAD_DAYS = 30;

export function getLocalDate(now: Date = new Date()): string {
  return format(now, 'yyyy-MM-dd');
}

/** The days until buyers see "may be outdated" (0 or less once they do), or null when no reminder is due. */
export function getPriceReminderDays(
  { status, priceDate }: Pick<ConsoleModelSummary, 'status' | 'priceDate'>,
  now: Date = new Date(),
): number | null {
  if (status !== 'published' || priceDate === null) return null;
  const remainingDays = MAX_PRICE_AGE_DAYS + 1 - getPriceAgeDays(priceDate, now);
  return remainingDays <= REMINDER_LEAD_DAYS ? remainingDays : null;
}
