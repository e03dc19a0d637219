import { useMemo, useState } from 'react';
import { getPlotTimeZone } from '../../geometry/plotTime';
import type { PlotLocation } from '../../geometry/sunPosition';
import { type DeviceLocation, useDeviceLocation } from './useDeviceLocation';

interface PlotLocationResult extends Pick<DeviceLocation, 'status' | 'request'> {
  location: PlotLocation | null;
  /** Overrides the phone's position, for example with the result of `PlotPicker`. */
  setLocation: (location: PlotLocation) => void;
}

/** The phone's position with its time zone, unless the user has picked the plot. */
export function usePlotLocation(): PlotLocationResult {
  const { status, coordinates, request } = useDeviceLocation();
  const [pickedLocation, setLocation] = useState<PlotLocation | null>(null);
  const deviceLocation = useMemo(
    () => coordinates && { ...coordinates, timeZone: getPlotTimeZone(coordinates) },
    [coordinates],
  );
  return {
    location: pickedLocation ?? deviceLocation,
    status: pickedLocation ? 'ready' : status,
    request,
    setLocation,
  };
}
