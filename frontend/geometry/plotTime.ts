import lookUpTimeZone from '@photostructure/tz-lookup';

/** A wall-clock time in the plot's time zone. */
export interface SunTime {
  /** `YYYY-MM-DD`. */
  date: string;
  minuteOfDay: number;
}

export const DAY_MINUTES = 24 * 60;
export const NOON_MINUTE = DAY_MINUTES / 2;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const LOCAL_DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?$/;

/** Zones that an older phone does not know, each with an older name for the same present-day rules. */
const OLDER_ZONE_NAMES: Record<string, string | undefined> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** The IANA time zone at the coordinates, from a bundled table. */
export function getPlotTimeZone({ lat, lng }: { lat: number; lng: number }): string {
  return lookUpTimeZone(lat, lng);
}

/**
 * Minutes east of UTC. Derived from numeric wall-clock fields, because the `longOffset` zone name
 * that time zone libraries read needs a polyfill on Hermes.
 */
export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(instant).split(/\D+/).map(Number);
  // With `hour12: false`, some engines format midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MINUTE_MS - Math.floor(instant.getTime() / MINUTE_MS);
}

/** A time that a clock change skips moves forward by the gap; a repeated time is its first occurrence. */
export function convertLocalTimeToInstant(localDateTime: string, timeZone: string): Date {
  const wallClockMs = parseWallClockMs(localDateTime);
  const getOffsetMs = (timeMs: number): number => getUtcOffsetMinutes(new Date(timeMs), timeZone) * MINUTE_MS;
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS);
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs) === offsetMs,
  );
  return new Date(wallClockMs - (validOffsetMs ?? earlierOffsetMs));
}

/** Rounds to the nearest minute. */
export function convertInstantToSunTime(instant: Date, timeZone: string): SunTime {
  const wallClockMinutes = Math.round(instant.getTime() / MINUTE_MS) + getUtcOffsetMinutes(instant, timeZone);
  const wallClock = new Date(wallClockMinutes * MINUTE_MS);
  return {
    date: wallClock.toISOString().slice(0, 10),
    minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
  };
}

/** `HH:mm`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const wholeMinutes = Math.floor(minuteOfDay);
  return [Math.floor(wholeMinutes / 60), wholeMinutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function formatLocalDateTime({ date, minuteOfDay }: SunTime): string {
  return `${date}T${formatMinuteOfDay(minuteOfDay)}:00`;
}

/** Noon exists on every date, whereas a clock change can skip midnight. */
export function getLocalNoon(date: string, timeZone: string): Date {
  return convertLocalTimeToInstant(formatLocalDateTime({ date, minuteOfDay: NOON_MINUTE }), timeZone);
}

function parseWallClockMs(localDateTime: string): number {
  const wallClock = new Date(`${localDateTime}Z`);
  // The day comparison rejects invalid dates, and dates that the engine rolls over, such as 30 February.
  if (
    !LOCAL_DATE_TIME_PATTERN.test(localDateTime) ||
    wallClock.getUTCDate() !== Number(localDateTime.slice(8, 10))
  ) {
    throw new RangeError(
      `localDateTime must be a valid YYYY-MM-DDTHH:mm:ss without an offset; received ${localDateTime}`,
    );
  }
  return wallClock.getTime();
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: OLDER_ZONE_NAMES[timeZone] ?? timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}
