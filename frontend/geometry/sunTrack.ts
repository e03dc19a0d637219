import { DAY_MINUTES, getLocalNoon, getUtcOffsetMinutes, NOON_MINUTE } from './plotTime';
import { getSunPositionAtInstant, type PlotLocation, type SunPosition } from './sunPosition';

export interface SunSample extends SunPosition {
  /** On the plot's clock. Near the poles, a day can start below 0 or end above 1440. */
  minuteOfDay: number;
}

/** The sun from sunrise to sunset, in order of time. Empty in the polar night. */
export type SunTrack = SunSample[];

const TRACK_STEP_MINUTES = 10;
const MINUTES_PER_LONGITUDE_DEG = DAY_MINUTES / 360;

/** Samples the 24 hours around mean solar noon of `date`, so that a sunset after midnight stays with its day. */
export function getSunTrack(
  location: PlotLocation,
  date: string,
  stepMinutes: number = TRACK_STEP_MINUTES,
): SunTrack {
  const noon = getLocalNoon(date, location.timeZone);
  const clockLeadMinutes =
    getUtcOffsetMinutes(noon, location.timeZone) - location.lng * MINUTES_PER_LONGITUDE_DEG;
  // Zones such as Pacific/Kiritimati are a whole day ahead of their longitude.
  const startMinute = clockLeadMinutes - DAY_MINUTES * Math.round(clockLeadMinutes / DAY_MINUTES);

  function getSample(minuteOfDay: number): SunSample {
    const instant = new Date(noon.getTime() + (minuteOfDay - NOON_MINUTE) * 60_000);
    return { ...getSunPositionAtInstant(location, instant), minuteOfDay };
  }

  const track: SunTrack = [];
  let previous = getSample(startMinute);
  if (previous.altitudeDeg > 0) track.push(previous);
  for (let elapsedMinutes = stepMinutes; elapsedMinutes <= DAY_MINUTES; elapsedMinutes += stepMinutes) {
    const sample = getSample(startMinute + elapsedMinutes);
    if (previous.altitudeDeg > 0 !== sample.altitudeDeg > 0) {
      const fraction = previous.altitudeDeg / (previous.altitudeDeg - sample.altitudeDeg);
      track.push({ ...getSample(previous.minuteOfDay + fraction * stepMinutes), altitudeDeg: 0 });
    }
    if (sample.altitudeDeg > 0) track.push(sample);
    previous = sample;
  }
  return track;
}

export function getDaylightMinutes(track: SunTrack): number {
  return track.length === 0 ? 0 : Math.round(track[track.length - 1].minuteOfDay - track[0].minuteOfDay);
}
