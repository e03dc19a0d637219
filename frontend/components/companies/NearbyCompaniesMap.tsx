import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../geometry/sunPosition';
import { useCompany } from '../../hooks/catalog/useCompany';
import type { NearbyCompany } from '../../hooks/companies/useNearbyCompanies';
import type { MapMarker, MapViewport, MapViewProps } from '../../native/adapters/map';
import { getAreaViewport, MAP_ZOOM, WORLD_VIEWPORT } from '../map/viewports';
import { AppMap } from '../map/AppMap';
import { MapDot } from '../map/MapDot';
import { CompanyMarker } from './CompanyMarker';

type Outline = NearbyCompany['outline'];

interface NearbyCompaniesMapProps {
  point: Coordinates | null;
  pointLabel: string;
  companies: NearbyCompany[];
  selectedCompany: NearbyCompany | undefined;
  insets: MapViewProps['insets'];
  onSelect: (companyId: string | null) => void;
}

function getOutlineKey({ bbox }: Outline): string {
  return bbox.join();
}

function groupByOutline(companies: NearbyCompany[]): NearbyCompany[][] {
  const groups = new Map<string, NearbyCompany[]>();
  for (const company of companies) {
    const key = getOutlineKey(company.outline);
    groups.set(key, [...(groups.get(key) ?? []), company]);
  }
  return [...groups.values()];
}

function getViewport(point: Coordinates | null, outlines: Outline[]): MapViewport {
  if (!point) return WORLD_VIEWPORT;
  return outlines.length > 0
    ? getAreaViewport(
        point,
        outlines.map(({ bbox }) => bbox),
      )
    : { center: point, zoom: MAP_ZOOM.region };
}

/** Draws the regions that contain the point, or the whole service area of the selected company. */
export function NearbyCompaniesMap({
  point,
  pointLabel,
  companies,
  selectedCompany,
  insets,
  onSelect,
}: NearbyCompaniesMapProps): ReactElement {
  const { t } = useTranslation();
  const { data: profile } = useCompany(selectedCompany?.id);
  const groups = groupByOutline(companies);
  const outlines = selectedCompany
    ? (profile?.outlines ?? [selectedCompany.outline])
    : groups.map(([{ outline }]) => outline);

  const markers: MapMarker[] = groups.map((group) => ({
    id: getOutlineKey(group[0].outline),
    coordinates: group[0].outline.center,
    isAbovePoint: true,
    content: <CompanyMarker companies={group} selectedId={selectedCompany?.id} onSelect={onSelect} />,
  }));
  if (point) markers.unshift({ id: 'point', coordinates: point, content: <MapDot label={pointLabel} /> });

  return (
    <AppMap
      label={t('nearby.mapLabel')}
      viewport={getViewport(point, outlines)}
      insets={insets}
      polygons={outlines.map(({ polygon }, index) => ({
        id: String(index),
        geometry: polygon,
        isHighlighted: selectedCompany !== undefined,
      }))}
      markers={markers}
      onPress={() => onSelect(null)}
      unavailableMessage={t('nearby.mapUnavailable')}
    />
  );
}
