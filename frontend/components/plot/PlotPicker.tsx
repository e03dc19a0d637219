import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPlotTimeZone } from '../../geometry/plotTime';
import type { Coordinates, PlotLocation } from '../../geometry/sunPosition';
import { useBackButton } from '../../hooks/useBackButton';
import type { MapViewport } from '../../native/adapters/map';
import { formatCoordinates } from '../../utils/parseCoordinates';
import { AppMap } from '../map/AppMap';
import { MapDot } from '../map/MapDot';
import { PlaceSearch } from '../map/PlaceSearch';
import { MAP_ZOOM, WORLD_VIEWPORT } from '../map/viewports';
import { AppText, Button, IconButton, IconTile, Row, Screen, spacing, ThemedStatusBar } from '../ui';

/** `label` is the name of the searched place, or empty for a tapped or pasted position. */
export interface PickedPlot extends PlotLocation {
  label: string;
}

interface PlotPickerProps {
  initialCoordinates?: Coordinates | null;
  onConfirm: (plot: PickedPlot) => void;
  onCancel: () => void;
}

function createPickedPlot({ lat, lng }: Coordinates, label = ''): PickedPlot {
  return { lat, lng, label, timeZone: getPlotTimeZone({ lat, lng }) };
}

/** An overlay that fills its parent, so that the AR view below stays mounted. */
export function PlotPicker({ initialCoordinates, onConfirm, onCancel }: PlotPickerProps): ReactElement {
  const { t } = useTranslation();
  const [plot, setPlot] = useState(() => (initialCoordinates ? createPickedPlot(initialCoordinates) : null));
  const [viewport, setViewport] = useState<MapViewport>(
    initialCoordinates ? { center: initialCoordinates, zoom: MAP_ZOOM.plot } : WORLD_VIEWPORT,
  );
  useBackButton(true, onCancel);

  function pickPoint(coordinates: Coordinates): void {
    setPlot(createPickedPlot(coordinates));
  }

  function showResult({ lat, lng }: Coordinates, zoom: number, label?: string): void {
    setPlot(createPickedPlot({ lat, lng }, label));
    setViewport({ center: { lat, lng }, zoom });
  }

  const header = (
    <Row style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.fill}>
        {t('plotPicker.title')}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={onCancel} />
    </Row>
  );

  const footer = (
    <>
      <Row gap="md" aria-live="polite">
        <IconTile icon="location" tone={plot ? 'accent' : 'neutral'} size={44} />
        <View style={styles.fill}>
          {plot && <AppText variant="subheading">{plot.label || t('plotPicker.marker')}</AppText>}
          <AppText variant="caption" color="textSecondary" isTabular={plot !== null}>
            {plot ? formatCoordinates(plot) : t('plotPicker.hint')}
          </AppText>
        </View>
      </Row>
      <Button label={t('plotPicker.confirm')} isDisabled={!plot} onPress={() => plot && onConfirm(plot)} />
    </>
  );

  return (
    <View role="dialog" aria-modal aria-label={t('plotPicker.title')} style={StyleSheet.absoluteFill}>
      <ThemedStatusBar />
      <Screen isScrollable={false} header={header} footer={footer}>
        <AppMap
          label={t('plotPicker.mapLabel')}
          isSatellite
          viewport={viewport}
          markers={
            plot
              ? [
                  {
                    id: 'plot',
                    coordinates: plot,
                    content: <MapDot label={t('plotPicker.marker')} />,
                    onDragEnd: pickPoint,
                  },
                ]
              : []
          }
          onPress={pickPoint}
          unavailableMessage={t('plotPicker.mapUnavailable')}
        />
        <View style={styles.search}>
          <PlaceSearch
            onSelect={(place) => showResult(place, MAP_ZOOM[place.type], place.name)}
            onCoordinatesSelect={(coordinates) => showResult(coordinates, MAP_ZOOM.plot)}
          />
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  search: { position: 'absolute', top: spacing.md, left: spacing.lg, right: spacing.lg },
});
