import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConsoleOfflineBanner } from '../components/console/ConsoleOfflineBanner';
import { QueryScreen } from '../components/console/QueryScreen';
import { AppMap } from '../components/map/AppMap';
import { PlaceSearch } from '../components/map/PlaceSearch';
import { getAreaViewport } from '../components/map/viewports';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  ListGroup,
  ListRow,
  radii,
  Row,
  Screen,
} from '../components/ui';
import { useServiceRegions } from '../hooks/console/useCompanyData';
import { useConsoleMutation } from '../hooks/console/useConsoleQuery';
import type { ScreenProps } from '../navigation/routes';
import { requestApi } from '../services/apiClient';
import { confirmAction } from '../stores/dialogStore';
import type { ApiSchemas } from '../types/apiOperations';
import type { ConsoleRegion } from '../types/console';

function RegionsMap({ regions }: { regions: ConsoleRegion[] }): ReactElement | null {
  const { t } = useTranslation();
  const outlines = regions.flatMap(({ id, outline }) => (outline ? [{ id, ...outline }] : []));
  if (outlines.length === 0) return null;
  return (
    <AppMap
      label={t('console.regions.map')}
      unavailableMessage={t('console.regions.mapUnavailable')}
      viewport={getAreaViewport(
        outlines[outlines.length - 1].center,
        outlines.map(({ bbox }) => bbox),
      )}
      polygons={outlines.map(({ id, polygon }) => ({ id, geometry: polygon, isHighlighted: true }))}
      style={styles.map}
    />
  );
}

export function ConsoleRegionsScreen({ navigation }: ScreenProps<'ConsoleRegions'>): ReactElement {
  const { t } = useTranslation();
  const add = useConsoleMutation(({ countryCode, name }: ApiSchemas['Place']) =>
    requestApi('post', '/company/regions', { body: { countryCode, adminName: name } }),
  );
  const remove = useConsoleMutation((id: string) =>
    requestApi('delete', '/company/regions/{id}', { path: { id } }),
  );

  async function confirmRemoval({ id, adminName }: ConsoleRegion): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('console.regions.removeTitle', { name: adminName }),
      message: t('console.regions.removeMessage'),
      confirmLabel: t('console.remove'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(id);
  }

  function renderRegion(region: ConsoleRegion): ReactElement {
    const { id, adminName: name, countryCode, vertices } = region;
    return (
      <ListRow
        key={id}
        icon={vertices ? 'shapes-outline' : 'map-outline'}
        title={name}
        subtitle={t(vertices ? 'console.regions.drawn' : 'console.regions.listed', { countryCode })}
        trailing={
          <Row gap="xs">
            {vertices && (
              <IconButton
                variant="plain"
                icon="create-outline"
                label={t('console.regions.edit', { name })}
                onPress={() => navigation.navigate('RegionDrawing', { regionId: id })}
              />
            )}
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t('console.removeNamed', { name })}
              onPress={() => confirmRemoval(region)}
            />
          </Row>
        }
      />
    );
  }

  return (
    <QueryScreen
      title={t('console.regions.title')}
      query={useServiceRegions()}
      skeletonHeights={[48, 240, 130]}
    >
      {(regions) => (
        <Screen
          header={<Header title={t('console.regions.title')} />}
          footer={
            <Button
              variant="secondary"
              icon="pencil"
              label={t('console.regions.draw')}
              onPress={() => navigation.navigate('RegionDrawing')}
            />
          }
        >
          <ConsoleOfflineBanner />
          <PlaceSearch type="region" onSelect={add.mutate} />
          <RegionsMap regions={regions} />
          {regions.length > 0 ? (
            <ListGroup>{regions.map(renderRegion)}</ListGroup>
          ) : (
            <EmptyState
              icon="map-outline"
              title={t('console.regions.emptyTitle')}
              message={t('console.regions.emptyMessage')}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 0, flexShrink: 0, flexBasis: 240, borderRadius: radii.lg },
});
