import { getPosition, getTimes } from 'suncalc';
import { toRadians } from './angles';
import {
  convertInstantToSunTime,
  convertLocalTimeToInstant,
  formatLocalDateTime,
  getLocalNoon,
  getUtcOffsetMinutes,
  NOON_MINUTE,
  type SunTime,
} from './plotTime';
import type { Vector3 } from './types';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PlotLocation extends Coordinates {
  /** An IANA name, such as `America/Santiago`. */
  timeZone: string;
}

export interface SunPosition {
  /** Clockwise from true north. */
  azimuthDeg: number;
  /** Above the horizon, with atmospheric refraction. */
  altitudeDeg: number;
}

/** Times are minutes of the plot's day, or null if the event does not occur on that date. */
export interface Daylight {
  sunriseMinute: number | null;
  sunsetMinute: number | null;
  isPolarDay: boolean;
}

/** The range of the time slider: 05:00 to 21:00. */
export const SUN_MINUTE_RANGE = { min: 5 * 60, max: 21 * 60 } as const;

const MIN_INITIAL_ALTITUDE_DEG = 5;

/** `localDateTime` is the wall-clock time in `timeZone`, such as `2026-06-21T12:00:00`. */
export function getSunPosition({
  lat,
  lng,
  timeZone,
  localDateTime,
}: PlotLocation & { localDateTime: string }): SunPosition {
  return getSunPositionAtInstant({ lat, lng }, convertLocalTimeToInstant(localDateTime, timeZone));
}

export function getSunPositionAtTime(location: PlotLocation, time: SunTime): SunPosition {
  return getSunPosition({ ...location, localDateTime: formatLocalDateTime(time) });
}

export function getSunPositionAtInstant({ lat, lng }: Coordinates, instant: Date): SunPosition {
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    throw new RangeError(`lat must be within ±90 and lng within ±180; received ${lat}, ${lng}`);
  }
  const { azimuth, altitude } = getPosition(instant, lat, lng);
  return { azimuthDeg: azimuth, altitudeDeg: altitude };
}

/** The unit vector towards the sun in the plot frame. Light travels along its negation. */
export function getSunDirection({ azimuthDeg, altitudeDeg }: SunPosition): Vector3 {
  const azimuthRad = toRadians(azimuthDeg);
  const altitudeRad = toRadians(altitudeDeg);
  return {
    x: Math.sin(azimuthRad) * Math.cos(altitudeRad),
    y: Math.sin(altitudeRad),
    z: -Math.cos(azimuthRad) * Math.cos(altitudeRad),
  };
}

/** `date` is `YYYY-MM-DD` in the plot's time zone. */
export function getDaylight({ lat, lng, timeZone }: PlotLocation, date: string): Daylight {
  const noon = getLocalNoon(date, timeZone);
  const { sunrise, sunset, alwaysUp } = getTimes(noon, lat, lng, 0, getUtcOffsetMinutes(noon, timeZone));
  return {
    sunriseMinute: sunrise && convertInstantToSunTime(sunrise, timeZone).minuteOfDay,
    sunsetMinute: sunset && convertInstantToSunTime(sunset, timeZone).minuteOfDay,
    isPolarDay: alwaysUp === true,
  };
}

/** The plot's current time, so that shadows match the real ones; noon if that would show a dark scene. */
export function getInitialSunTime(location: PlotLocation, now: Date): SunTime {
  const time = convertInstantToSunTime(now, location.timeZone);
  const isInRange = time.minuteOfDay >= SUN_MINUTE_RANGE.min && time.minuteOfDay <= SUN_MINUTE_RANGE.max;
  const isSunUp = getSunPositionAtInstant(location, now).altitudeDeg >= MIN_INITIAL_ALTITUDE_DEG;
  return isInRange && isSunUp ? time : { ...time, minuteOfDay: NOON_MINUTE };
}

/** The nominal solstice dates of `year`; winter follows the hemisphere of `lat`. */
export function getSolsticeDates(lat: number, year: number): { winter: string; summer: string } {
  const june = `${year}-06-21`;
  const december = `${year}-12-21`;
  return lat < 0 ? { winter: june, summer: december } : { winter: december, summer: june };
}

/** The sun's position every `stepMinutes` across `SUN_MINUTE_RANGE`, both ends included. */
export function getSunPath(
  location: PlotLocation,
  date: string,
  stepMinutes: number,
): (SunPosition & { minuteOfDay: number })[] {
  // Clocks change at night, so the offset at noon holds across the range.
  const noonMs = getLocalNoon(date, location.timeZone).getTime();
  const sampleCount = Math.floor((SUN_MINUTE_RANGE.max - SUN_MINUTE_RANGE.min) / stepMinutes) + 1;
  return Array.from({ length: sampleCount }, (_, index) => {
    const minuteOfDay = SUN_MINUTE_RANGE.min + index * stepMinutes;
    const instant = new Date(noonMs + (minuteOfDay - NOON_MINUTE) * 60_000);
    return { ...getSunPositionAtInstant(location, instant), minuteOfDay };
  });
}
