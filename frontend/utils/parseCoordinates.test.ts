import { parseCoordinates } from './parseCoordinates';

describe('parseCoordinates', () => {
  it.each([
    '-38.7, -72.6',
    '-38.7,-72.6',
    ' (−38.7  −72.6) ',
    '-38,7, -72,6',
    '-38,7 -72,6',
    '-38,7; -72,6',
    'Latitud: -38.7, Longitud: -72.6',
    '38.7° S, 72.6° W',
    '38,7° S, 72,6° O',
    '72.6W 38.7S',
    `38°42'00.0"S 72°36'00.0"W`,
    '38º 42′ 0″ S, 72º 36′ 0″ O',
    `-38°42'0" -72°36'0"`,
    'S 38 42.000 W 072 36.000',
    'geo:-38.7,-72.6?z=17',
    'https://www.google.com/maps/@-38.7,-72.6,17z',
    'https://www.google.com/maps/place/Temuco/@-38.1,-72.1,12z/data=!3m1!8m2!3d-38.7!4d-72.6',
    'https://maps.google.com/?q=-38.7%2C-72.6',
    'https://maps.apple.com/?ll=-38.7,-72.6&q=Marcador',
    'https://www.openstreetmap.org/#map=17/-38.7/-72.6',
  ])('reads %s', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(-38.7, 6), lng: expect.closeTo(-72.6, 6) });
  });

  it('keeps the sign of an angle under one degree', () => {
    expect(parseCoordinates(`51°30', -0°30'`)).toEqual({ lat: 51.5, lng: -0.5 });
  });

  it.each([
    '',
    'Temuco',
    '-38.7',
    '-38,7',
    '91, 10',
    '10, 181',
    '38 N 72 S',
    `38°75'S 72°10'W`,
    'Ruta 5 Sur 680',
  ])('rejects %p', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});
