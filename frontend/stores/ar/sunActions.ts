import type { SunTime } from '../../geometry/plotTime';
import {
  getInitialSunTime,
  getSunDirection,
  getSunPositionAtTime,
  type PlotLocation,
} from '../../geometry/sunPosition';
import type { ArStore } from './arStore';

export function setSunTime(store: ArStore, location: PlotLocation, time: SunTime): void {
  store.setState({
    sun: { location, time, direction: getSunDirection(getSunPositionAtTime(location, time)) },
  });
}

/** Starts at the plot's current time, and keeps a time that the user has already chosen. */
export function setPlotLocation(store: ArStore, location: PlotLocation, now: Date): void {
  setSunTime(store, location, store.getState().sun?.time ?? getInitialSunTime(location, now));
}
