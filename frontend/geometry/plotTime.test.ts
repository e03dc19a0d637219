import { convertInstantToSunTime, convertLocalTimeToInstant, getPlotTimeZone } from './plotTime';

describe('getPlotTimeZone', () => {
  it('finds the time zone of Temuco', () => {
    expect(getPlotTimeZone({ lat: -38.7, lng: -72.6 })).toBe('America/Santiago');
  });
});

describe('convertLocalTimeToInstant', () => {
  it.each([
    ['a winter time', '2026-06-21T12:00:00', 'America/Santiago', '2026-06-21T16:00:00Z'],
    ['a 45-minute offset', '2026-06-21T12:00:30', 'Asia/Kathmandu', '2026-06-21T06:15:30Z'],
    ['the morning after a clock change', '2026-09-06T05:00:00', 'America/Santiago', '2026-09-06T08:00:00Z'],
    ['a repeated time', '2026-10-25T02:30:00', 'Europe/Madrid', '2026-10-25T00:30:00Z'],
  ])('converts %s', (_description, localDateTime, timeZone, expected) => {
    expect(convertLocalTimeToInstant(localDateTime, timeZone)).toEqual(new Date(expected));
  });

  it('keeps the date when midnight is skipped', () => {
    const instant = convertLocalTimeToInstant('2026-09-06T00:00:00', 'America/Santiago');
    expect(convertInstantToSunTime(instant, 'America/Santiago')).toEqual({
      date: '2026-09-06',
      minuteOfDay: 60,
    });
  });

  it.each(['2026-02-30T12:00:00', '2026-06-21T12:00:00Z', '2026-06-21', 'noon'])(
    'rejects %s',
    (localDateTime) => {
      expect(() => convertLocalTimeToInstant(localDateTime, 'UTC')).toThrow(`received ${localDateTime}`);
    },
  );
});
