import { getAreaViewport } from './viewports';

describe('getAreaViewport', () => {
  const point = { lat: -38, lng: -72 };

  it('fits neighbouring regions together', () => {
    const viewport = getAreaViewport(point, [
      [-73, -39, -71, -37],
      [-74, -41, -72, -39],
    ]);
    expect(viewport).toEqual({ bbox: [-74, -41, -71, -37] });
  });

  it('leaves out a region on another continent', () => {
    const viewport = getAreaViewport(point, [
      [-73, -39, -71, -37],
      [-4, 40, -3, 41],
    ]);
    expect(viewport).toEqual({ bbox: [-73, -39, -71, -37] });
  });

  it('keeps a box across the antimeridian narrow', () => {
    expect(getAreaViewport({ lat: -17, lng: 179 }, [[177, -19, -178, -16]])).toEqual({
      bbox: [177, -19, -178, -16],
    });
  });
});
