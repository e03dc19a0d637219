export const map = {
  unavailable: 'El mapa no está disponible',
  searchPlace: 'Busca una ciudad o región',
  searchRegion: 'Busca una región',
  searchPlaceOrCoordinates: 'Ciudad, coordenadas o enlace',
  useCoordinates: 'Usar estas coordenadas',
  noPlaces: 'Ningún lugar coincide. Revisa el nombre o prueba con una ciudad cercana.',
  noCoordinates:
    'No pudimos leer una posición. En tu app de mapas, mantén el dedo sobre el lugar y copia los dos números, por ejemplo -38.7, -72.6.',
  searchOffline: 'Para buscar lugares necesitas conexión.',
  searchOfflineCoordinates:
    'Para buscar lugares necesitas conexión. Las coordenadas funcionan sin ella, por ejemplo -38.7, -72.6.',
  useMyLocation: 'Usar mi ubicación',
  myLocation: 'Tu ubicación',
};
