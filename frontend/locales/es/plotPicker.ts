export const plotPicker = {
  title: '¿Dónde está tu terreno?',
  mapLabel: 'Mapa para elegir el terreno',
  marker: 'Tu terreno',
  hint: 'Toca el mapa o busca. La ciudad más cercana basta para calcular bien las sombras.',
  mapUnavailable: 'Busca la ciudad más cercana o pega las coordenadas del terreno.',
  confirm: 'Usar esta ubicación',
};
