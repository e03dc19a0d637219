export const ARAUCANIA = { countryCode: 'CL', adminName: 'La Araucanía' };
export const TEMUCO = { lat: -38.74, lng: -72.6 };
export const PUCON = { lat: -39.28, lng: -71.95 };
export const SQUARE_AROUND_PUCON = [
  { lat: -39, lng: -72.3 },
  { lat: -39, lng: -71.7 },
  { lat: -39.5, lng: -71.7 },
  { lat: -39.5, lng: -72.3 },
];
