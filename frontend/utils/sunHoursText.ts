import type { TFunction } from 'i18next';
import { DAY_MINUTES, formatMinuteOfDay } from '../geometry/plotTime';
import type { SunHours } from '../geometry/sunHours';

/** Such as "4 h 20 min". The symbols are the same in every supported language. */
export function formatSunDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) return `${hours}\u00A0h`;
  return hours === 0 ? `${minutes}\u00A0min` : `${hours}\u00A0h ${minutes}\u00A0min`;
}

function formatClockTime(minuteOfDay: number): string {
  return formatMinuteOfDay((minuteOfDay + DAY_MINUTES) % DAY_MINUTES);
}

/** The two parts of a sentence such as "4 h 20 min of sun" and ", from 11:10 to 15:30". */
export function describeSunHours(
  t: TFunction,
  { periods, totalMinutes }: SunHours,
): { amount: string; times: string } {
  if (periods.length === 0) return { amount: t('sunHours.noSun'), times: '' };
  const amount = t('sunHours.amount', { duration: formatSunDuration(totalMinutes) });
  if (totalMinutes >= DAY_MINUTES) return { amount, times: '' };

  const ranges = periods.map(({ startMinute, endMinute }) => ({
    start: formatClockTime(startMinute),
    end: formatClockTime(endMinute),
  }));
  if (ranges.length > 2) {
    const range = { start: ranges[0].start, end: ranges[ranges.length - 1].end };
    return { amount, times: `, ${t('sunHours.intermittent', range)}` };
  }
  const times = ranges.map((range) => t('sunHours.period', range)).join(` ${t('sunHours.and')} `);
  return { amount, times: `, ${times}` };
}
