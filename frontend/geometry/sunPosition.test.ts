import {
  getDaylight,
  getInitialSunTime,
  getSolsticeDates,
  getSunDirection,
  getSunPosition,
} from './sunPosition';

const TEMUCO = { lat: -38.7, lng: -72.6, timeZone: 'America/Santiago' };
const SANTIAGO = { lat: -33.45, lng: -70.67, timeZone: 'America/Santiago' };
const TROMSO = { lat: 69.65, lng: 18.96, timeZone: 'Europe/Oslo' };
const WINTER_NOON = '2026-06-21T12:00:00';

describe('getSunPosition', () => {
  it('puts the winter sun of Temuco in the north at noon', () => {
    const position = getSunPosition({ ...TEMUCO, localDateTime: WINTER_NOON });
    expect(position.azimuthDeg).toBeCloseTo(13.4, 1);
    expect(position.altitudeDeg).toBeCloseTo(26.7, 1);
  });

  it('rejects a latitude beyond the poles', () => {
    expect(() => getSunPosition({ ...TEMUCO, lat: 91, localDateTime: WINTER_NOON })).toThrow('received 91');
  });
});

describe('getSunDirection', () => {
  it.each([
    ['north', 0, { x: 0, z: -0.5 }],
    ['east', 90, { x: 0.5, z: 0 }],
  ])('points %s for azimuth %d°', (_name, azimuthDeg, expected) => {
    expect(getSunDirection({ azimuthDeg, altitudeDeg: 60 })).toEqual({
      x: expect.closeTo(expected.x),
      y: expect.closeTo(Math.sqrt(3) / 2),
      z: expect.closeTo(expected.z),
    });
  });
});

describe('getDaylight', () => {
  it('moves sunrise one hour later on the date when Santiago skips midnight', () => {
    const dayBefore = getDaylight(SANTIAGO, '2026-09-05');
    const changeDay = getDaylight(SANTIAGO, '2026-09-06');
    expect(changeDay.sunriseMinute! - dayBefore.sunriseMinute!).toBeCloseTo(60, -1);
  });

  it.each([
    ['2026-12-21', false],
    ['2026-06-21', true],
  ])('has neither sunrise nor sunset in Tromsø on %s', (date, isPolarDay) => {
    expect(getDaylight(TROMSO, date)).toEqual({ sunriseMinute: null, sunsetMinute: null, isPolarDay });
  });
});

describe('getInitialSunTime', () => {
  it("is the plot's local time during the day", () => {
    const time = getInitialSunTime(TEMUCO, new Date('2026-06-21T21:30:00+02:00'));
    expect(time).toEqual({ date: '2026-06-21', minuteOfDay: 15 * 60 + 30 });
  });

  it("is noon of the plot's date at night", () => {
    const time = getInitialSunTime(TEMUCO, new Date('2026-06-22T02:00:00Z'));
    expect(time).toEqual({ date: '2026-06-21', minuteOfDay: 12 * 60 });
  });
});

describe('getSolsticeDates', () => {
  it.each([
    [-38.7, '2026-06-21'],
    [40.4, '2026-12-21'],
  ])('has winter at latitude %d on %s', (lat, expected) => {
    expect(getSolsticeDates(lat, 2026).winter).toBe(expected);
  });
});
