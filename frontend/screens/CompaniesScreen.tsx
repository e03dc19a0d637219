import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompaniesSheet } from '../components/companies/CompaniesSheet';
import { LocationPrompt } from '../components/companies/LocationPrompt';
import { NearbyCompaniesMap } from '../components/companies/NearbyCompaniesMap';
import { NearbyCompaniesPlaceholder } from '../components/companies/NearbyCompaniesPlaceholder';
import { PlaceSearch } from '../components/map/PlaceSearch';
import { IconButton, shadows, spacing } from '../components/ui';
import { useNearbyCompanies } from '../hooks/companies/useNearbyCompanies';
import { useDeviceLocation } from '../hooks/location/useDeviceLocation';
import type { Place } from '../hooks/location/usePlaceSearch';
import { loadNextPage } from '../utils/loadNextPage';

const SEARCH_BAR_HEIGHT = 50 + 2 * spacing.sm;
const SHEET_HEIGHT_FRACTION = 0.37;
const MIN_SHEET_HEIGHT = 270;

export function CompaniesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const safeArea = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { status, coordinates, request } = useDeviceLocation();
  const [place, setPlace] = useState<Place | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const point = place ? { lat: place.lat, lng: place.lng } : coordinates;
  const query = useNearbyCompanies(point);
  const companies = query.data ?? [];
  const selectedCompany = companies.find(({ id }) => id === selectedId);
  const insets = {
    top: safeArea.top + SEARCH_BAR_HEIGHT,
    bottom: Math.max(MIN_SHEET_HEIGHT, Math.round(height * SHEET_HEIGHT_FRACTION)),
  };

  function showPlace(newPlace: Place | null): void {
    setPlace(newPlace);
    setSelectedId(null);
  }

  function showOwnLocation(): void {
    showPlace(null);
    void request();
  }

  function renderPlaceholder(): ReactElement | null {
    if (!point && (status === 'undetermined' || status === 'denied' || status === 'unavailable')) {
      return <LocationPrompt status={status} onRequest={showOwnLocation} />;
    }
    return companies.length === 0 || query.hasNextPage ? <NearbyCompaniesPlaceholder query={query} /> : null;
  }

  const countText = t(query.hasNextPage ? 'nearby.countMore' : 'nearby.count', { count: companies.length });
  const canLocate = status !== 'denied' && point !== null;
  return (
    <View style={styles.screen}>
      <NearbyCompaniesMap
        point={point}
        pointLabel={place?.name ?? t('map.myLocation')}
        companies={companies}
        selectedCompany={selectedCompany}
        insets={insets}
        onSelect={setSelectedId}
      />
      <CompaniesSheet
        title={place ? t('nearby.nearPlace', { place: place.name }) : t('nearby.title')}
        subtitle={companies.length > 0 ? countText : undefined}
        collapsedHeight={insets.bottom}
        topInset={insets.top}
        companies={companies}
        selectedId={selectedCompany?.id}
        placeholder={renderPlaceholder()}
        onSelect={setSelectedId}
        onOpen={(companyId) => navigation.navigate('CompanyProfile', { companyId })}
        onEndReached={() => loadNextPage(query)}
      />
      <View style={[styles.search, { top: safeArea.top + spacing.sm }]}>
        <PlaceSearch
          onSelect={showPlace}
          trailing={
            canLocate && (
              <IconButton
                icon={place ? 'navigate-outline' : 'navigate'}
                iconColor="accent"
                label={t('map.useMyLocation')}
                onPress={showOwnLocation}
                style={shadows.floating}
              />
            )
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
