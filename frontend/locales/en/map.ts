export const map = {
  unavailable: 'The map is unavailable',
  searchPlace: 'Search a town or region',
  searchRegion: 'Search a region',
  searchPlaceOrCoordinates: 'Town, coordinates or map link',
  useCoordinates: 'Use these coordinates',
  noPlaces: 'No place matches. Check the spelling, or try a larger town nearby.',
  noCoordinates:
    'We can’t read a position there. In your maps app, hold a finger on the spot and copy the two numbers, such as -38.7, -72.6.',
  searchOffline: 'Searching for places needs a connection.',
  searchOfflineCoordinates:
    'Searching for places needs a connection. Coordinates work offline, such as -38.7, -72.6.',
  useMyLocation: 'Use my location',
  myLocation: 'Your location',
};
