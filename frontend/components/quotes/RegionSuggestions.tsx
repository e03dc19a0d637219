import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Place } from '../../hooks/location/usePlaceSearch';
import { getPlaceLabel } from '../../hooks/quotes/usePlotRegion';
import { Chip, spacing } from '../ui';

interface RegionSuggestionsProps {
  places: Place[];
  onSelect: (regionLabel: string) => void;
}

export function RegionSuggestions({ places, onSelect }: RegionSuggestionsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {places.map((place) => (
        <Chip
          key={place.id}
          icon="location-outline"
          label={`${getPlaceLabel(place)} · ${place.countryCode}`}
          onPress={() => onSelect(getPlaceLabel(place))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
