export const plotPicker = {
  title: 'Where is your plot?',
  mapLabel: 'Map for choosing the plot',
  marker: 'Your plot',
  hint: 'Tap the map or search. The nearest town is close enough for accurate shadows.',
  mapUnavailable: 'Search for the nearest town, or paste the plot’s coordinates.',
  confirm: 'Use this location',
};
