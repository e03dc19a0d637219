import { useEffect, useEffectEvent, useState } from 'react';
import type { SunTime } from '../../geometry/plotTime';
import { type Daylight, SUN_MINUTE_RANGE } from '../../geometry/sunPosition';

const TICK_MS = 50;
const MINUTES_PER_TICK = 3;

interface DayPlayback {
  isPlaying: boolean;
  play: () => void;
  pause: () => void;
}

/** Advances `time` to sunset. Outside daylight, playback starts at sunrise. */
export function usePlayDay(
  time: SunTime,
  daylight: Daylight,
  onTimeChange: (time: SunTime) => void,
): DayPlayback {
  const [isPlaying, setIsPlaying] = useState(false);
  const { startMinute, endMinute } = getPlaybackRange(daylight);

  const advanceTime = useEffectEvent(() => {
    const minuteOfDay = Math.min(endMinute, time.minuteOfDay + MINUTES_PER_TICK);
    onTimeChange({ ...time, minuteOfDay });
    if (minuteOfDay === endMinute) setIsPlaying(false);
  });

  useEffect(() => {
    if (!isPlaying) return;
    const intervalId = setInterval(() => advanceTime(), TICK_MS);
    return () => clearInterval(intervalId);
  }, [isPlaying]);

  function play(): void {
    if (time.minuteOfDay < startMinute || time.minuteOfDay >= endMinute) {
      onTimeChange({ ...time, minuteOfDay: startMinute });
    }
    setIsPlaying(true);
  }

  return { isPlaying, play, pause: () => setIsPlaying(false) };
}

/** Near the poles the sun can set after midnight, so an event outside the slider's range is ignored. */
function getPlaybackRange({ sunriseMinute, sunsetMinute }: Daylight): {
  startMinute: number;
  endMinute: number;
} {
  const { min, max } = SUN_MINUTE_RANGE;
  const isInRange = (minute: number | null): minute is number =>
    minute !== null && minute > min && minute < max;
  return {
    startMinute: isInRange(sunriseMinute) ? sunriseMinute : min,
    endMinute: isInRange(sunsetMinute) ? sunsetMinute : max,
  };
}
