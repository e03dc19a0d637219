// A calendar date is a `YYYY-MM-DD` string. It has no time zone, so all arithmetic on it is in UTC.

export interface CalendarDateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export function splitCalendarDate(date: string): CalendarDateParts {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

export function getDaysInMonth({ year, month }: CalendarDateParts): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** A day beyond the end of the month becomes its last day. */
export function joinCalendarDate(parts: CalendarDateParts): string {
  const day = Math.min(parts.day, getDaysInMonth(parts));
  return new Date(Date.UTC(parts.year, parts.month - 1, day)).toISOString().slice(0, 10);
}
