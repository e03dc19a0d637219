import { useMemo, useState } from 'react';
import { getSolsticeDates, type PlotLocation } from '../../geometry/sunPosition';
import { getSunTrack, type SunTrack } from '../../geometry/sunTrack';

type Season = 'winter' | 'summer';

export const SEASONS: Season[] = ['winter', 'summer'];

/** This year's solstices. Winter follows the plot's hemisphere. */
export function useSolsticeTracks({
  lat,
  lng,
  timeZone,
}: PlotLocation): Record<Season, { date: string; track: SunTrack }> {
  const [year] = useState(() => new Date().getFullYear());
  return useMemo(() => {
    const { winter, summer } = getSolsticeDates(lat, year);
    return {
      winter: { date: winter, track: getSunTrack({ lat, lng, timeZone }, winter) },
      summer: { date: summer, track: getSunTrack({ lat, lng, timeZone }, summer) },
    };
  }, [lat, lng, timeZone, year]);
}
