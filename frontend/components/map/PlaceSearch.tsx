import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import type { Coordinates } from '../../geometry/sunPosition';
import { type Place, usePlaceSearch } from '../../hooks/location/usePlaceSearch';
import { isConnectionError } from '../../services/ApiError';
import { getErrorMessage } from '../../utils/getErrorMessage';
import {
  formatCoordinates,
  MAX_COORDINATE_TEXT_LENGTH,
  parseCoordinates,
} from '../../utils/parseCoordinates';
import {
  AppText,
  Button,
  Card,
  createThemedStyles,
  ListRow,
  Row,
  SearchField,
  shadows,
  Skeleton,
  spacing,
} from '../ui';

/** A link or a number is an attempt at coordinates. It is never sent to the server as a name. */
const COORDINATE_ATTEMPT_PATTERN = /https?:|geo:|\d[.,°]\d|^[\d\s.,;+−-]+$/i;

interface PlaceSearchProps {
  type?: Place['type'];
  onSelect: (place: Place) => void;
  /** Also accepts pasted coordinates and map links, which need no connection. */
  onCoordinatesSelect?: (coordinates: Coordinates) => void;
  /** A control beside the search field. */
  trailing?: ReactNode;
}

/** A search field with its results below. Selecting a result clears it. */
export function PlaceSearch({
  type,
  onSelect,
  onCoordinatesSelect,
  trailing,
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const coordinates = onCoordinatesSelect ? parseCoordinates(text) : null;
  const isCoordinateAttempt =
    coordinates !== null || (onCoordinatesSelect !== undefined && COORDINATE_ATTEMPT_PATTERN.test(text));
  const { data: places, error, refetch } = usePlaceSearch(isCoordinateAttempt ? '' : text, type);
  const nameLabel = t(type === 'region' ? 'map.searchRegion' : 'map.searchPlace');

  function selectResult(notify: () => void): void {
    setText('');
    Keyboard.dismiss();
    notify();
  }

  function renderResults(): ReactNode {
    if (coordinates) {
      return (
        <ListRow
          icon="pin-outline"
          title={formatCoordinates(coordinates)}
          subtitle={t('map.useCoordinates')}
          onPress={() => selectResult(() => onCoordinatesSelect?.(coordinates))}
        />
      );
    }
    if (isCoordinateAttempt) return <SearchMessage message={t('map.noCoordinates')} />;
    if (error) {
      const offlineMessage = t(onCoordinatesSelect ? 'map.searchOfflineCoordinates' : 'map.searchOffline');
      return (
        <SearchMessage message={isConnectionError(error) ? offlineMessage : getErrorMessage(error)}>
          <Button variant="secondary" size="small" label={t('common.retry')} onPress={() => void refetch()} />
        </SearchMessage>
      );
    }
    if (!places) {
      return (
        <View style={styles.message}>
          <Skeleton width="60%" height={16} />
          <Skeleton width="35%" height={12} />
        </View>
      );
    }
    if (places.length === 0) return <SearchMessage message={t('map.noPlaces')} />;
    return places.map((place) => (
      <ListRow
        key={place.id}
        icon={place.type === 'town' ? 'location-outline' : 'map-outline'}
        title={place.name}
        subtitle={[place.type === 'town' && place.adminName, place.countryCode].filter(Boolean).join(', ')}
        onPress={() => selectResult(() => onSelect(place))}
      />
    ));
  }

  return (
    <View style={styles.container}>
      <Row>
        <View style={styles.field}>
          <SearchField
            label={onCoordinatesSelect ? t('map.searchPlaceOrCoordinates') : nameLabel}
            value={text}
            onChangeText={setText}
            maxLength={MAX_COORDINATE_TEXT_LENGTH}
          />
        </View>
        {trailing}
      </Row>
      {text.trim() !== '' && (
        <Card isPadded={false} style={styles.results}>
          <ScrollView keyboardShouldPersistTaps="handled" nestedScrollEnabled>
            {renderResults()}
          </ScrollView>
        </Card>
      )}
    </View>
  );
}

function SearchMessage({ message, children }: { message: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.message}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  field: { flex: 1 },
  // Low enough to stay above the keyboard on a small phone.
  results: { maxHeight: 270, borderWidth: 1, borderColor: colors.border, ...shadows.floating },
  message: { gap: spacing.sm, padding: spacing.lg },
}));
