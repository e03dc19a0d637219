import { toRadians } from './angles';
import {
  averageBearings,
  canAimAlongShadow,
  createNorthSample,
  estimateNorth,
  getNorthFromShadow,
  normalizeCompassHeading,
  type NorthSample,
} from './heading';

function createCamera(bearingDeg: number, pitchDeg: number) {
  const getDirection = (elevationDeg: number) => ({
    x: Math.sin(toRadians(bearingDeg)) * Math.cos(toRadians(elevationDeg)),
    y: Math.sin(toRadians(elevationDeg)),
    z: -Math.cos(toRadians(bearingDeg)) * Math.cos(toRadians(elevationDeg)),
  });
  return {
    position: { x: 0, y: 1.5, z: 0 },
    forward: getDirection(pitchDeg),
    up: getDirection(pitchDeg + 90),
  };
}

function createSamples(bearingsDeg: number[], errorDeg = 20): NorthSample[] {
  return bearingsDeg.map((bearingDeg) => ({ bearingDeg, weight: 1, errorDeg }));
}

describe('normalizeCompassHeading', () => {
  it.each([
    [-1, null],
    [NaN, null],
    [-20, 340],
    [365, 5],
  ])('maps %d to %p', (reading, expected) => {
    expect(normalizeCompassHeading(reading)).toBe(expected);
  });
});

describe('averageBearings', () => {
  it('averages alternating 359° and 1° to north', () => {
    const average = averageBearings(createSamples([359, 1, 359, 1]));
    expect(Math.cos(toRadians(average!.meanDeg))).toBeCloseTo(1, 8);
  });

  it('has no mean for opposite bearings', () => {
    expect(averageBearings(createSamples([90, 270]))).toBeNull();
  });
});

describe('createNorthSample', () => {
  const reading = { trueHeadingDeg: 30, accuracy: 3 };

  it.each([-90, -45, 0])('finds the same north at a pitch of %d°', (pitchDeg) => {
    expect(createNorthSample(reading, createCamera(100, pitchDeg))?.bearingDeg).toBeCloseTo(70);
  });

  it('discards a reading taken while aiming at the sky', () => {
    expect(createNorthSample(reading, createCamera(100, 30))).toBeNull();
  });

  it('discards an unknown heading', () => {
    expect(createNorthSample({ trueHeadingDeg: -1, accuracy: 3 }, createCamera(100, -45))).toBeNull();
  });
});

describe('estimateNorth', () => {
  it('has no estimate without samples', () => {
    expect(estimateNorth([])).toBeNull();
  });

  it('reports medium confidence for steady samples from a calibrated compass', () => {
    expect(estimateNorth(createSamples(Array(10).fill(70)))).toMatchObject({
      errorDeg: 20,
      confidence: 'medium',
    });
  });

  it.each([
    ['few samples', createSamples([70, 70])],
    ['scattered samples', createSamples(Array(5).fill([20, 120]).flat())],
    ['an uncalibrated compass', createSamples(Array(10).fill(70), 90)],
  ])('reports low confidence for %s', (_description, samples) => {
    expect(estimateNorth(samples)?.confidence).toBe('low');
  });
});

describe('north from a shadow', () => {
  it('puts north 90° clockwise of the shadow when the sun is in the east', () => {
    expect(getNorthFromShadow(createCamera(10, -40), { azimuthDeg: 90, altitudeDeg: 20 })).toBeCloseTo(100);
  });

  it.each([-5, 88])('is unavailable at a sun altitude of %d°', (altitudeDeg) => {
    expect(canAimAlongShadow({ azimuthDeg: 0, altitudeDeg })).toBe(false);
  });
});
