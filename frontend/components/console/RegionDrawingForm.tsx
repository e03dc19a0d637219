import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_REGION_NAME_LENGTH } from '../../../backend/src/rules/console';
import { findPolygonProblem, MAX_REGION_VERTEX_COUNT } from '../../../backend/src/rules/polygonValidity';
import type { Coordinates } from '../../geometry/sunPosition';
import { useConsoleMutation } from '../../hooks/console/useConsoleQuery';
import { useFormExit } from '../../hooks/console/useFormExit';
import { useDeviceLocation } from '../../hooks/location/useDeviceLocation';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { requestApi } from '../../services/apiClient';
import type { ApiSchemas } from '../../types/apiOperations';
import type { ConsoleRegion } from '../../types/console';
import { createVerticesAround, insertVertex } from '../../utils/regionDrawing';
import { PlaceSearch } from '../map/PlaceSearch';
import { AppText, Button, Header, IconButton, Notice, Screen, spacing, TextField } from '../ui';
import { RegionDrawingMap } from './RegionDrawingMap';

const SUGGESTED_RADIUS_KM = 50;

interface RegionDrawingFormProps {
  /** The region to edit; undefined for a new one. */
  region: ConsoleRegion | undefined;
  /** Where the map starts when there is no better position. */
  fallbackCenter: Coordinates | undefined;
}

export function RegionDrawingForm({ region, fallbackCenter }: RegionDrawingFormProps): ReactElement {
  const { t } = useTranslation();
  const { coordinates: devicePosition } = useDeviceLocation();
  const [place, setPlace] = useState<ApiSchemas['Place']>();
  const [name, setName] = useState(region?.adminName ?? '');
  const [history, setHistory] = useState<Coordinates[][]>([region?.vertices ?? []]);
  const [hasNameError, setHasNameError] = useState(false);
  const [isNameFocused, setIsNameFocused] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSearching = isKeyboardVisible && !isNameFocused;
  const vertices = history[history.length - 1];
  const problem = findPolygonProblem(vertices.map(({ lat, lng }) => [lng, lat]));
  const setVertices = (nextVertices: Coordinates[]): void => setHistory([...history, nextVertices]);

  const save = useConsoleMutation(() => {
    const body = { name, vertices };
    return region
      ? requestApi('put', '/company/regions/{id}', { path: { id: region.id }, body })
      : requestApi('post', '/company/regions', { body });
  });
  useFormExit({
    isDirty: history.length > 1 || (region !== undefined && name !== region.adminName),
    isSaved: save.isSuccess,
  });

  function addVertex(vertex: Coordinates): void {
    if (vertices.length >= MAX_REGION_VERTEX_COUNT) return;
    // A new outline follows the order of the taps; a finished one gains a corner where it is tapped.
    const wasFinished = history.find((entry) => entry.length > 0)?.[2] !== undefined;
    setVertices(wasFinished ? insertVertex(vertices, vertex) : [...vertices, vertex]);
  }

  function selectPlace(selectedPlace: ApiSchemas['Place']): void {
    setPlace(selectedPlace);
    if (name === '' || name === place?.name) setName(selectedPlace.name.slice(0, MAX_REGION_NAME_LENGTH));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t(region ? 'console.drawing.editTitle' : 'console.drawing.title')}
          trailing={
            <IconButton
              icon="arrow-undo"
              label={t('console.undo')}
              isDisabled={history.length === 1}
              onPress={() => setHistory(history.slice(0, -1))}
            />
          }
        />
      }
      footer={
        !isSearching && (
          <>
            <TextField
              label={t('console.drawing.name')}
              value={name}
              onChangeText={setName}
              onFocus={() => setIsNameFocused(true)}
              onBlur={() => setIsNameFocused(false)}
              maxLength={MAX_REGION_NAME_LENGTH}
              error={hasNameError && name.trim() === '' ? t('console.drawing.nameError') : undefined}
            />
            <Button
              label={t('console.drawing.save')}
              isDisabled={problem !== null}
              isLoading={save.isPending}
              onPress={() => (name.trim() === '' ? setHasNameError(true) : save.mutate())}
            />
          </>
        )
      }
    >
      <RegionDrawingMap
        vertices={vertices}
        center={place ?? (region ? undefined : (fallbackCenter ?? devicePosition))}
        bbox={region?.outline?.bbox}
        onAddVertex={addVertex}
        onChange={setVertices}
      />
      <View style={styles.search}>
        <PlaceSearch onSelect={selectPlace} />
      </View>
      <View style={[styles.guidance, isKeyboardVisible && styles.hidden]}>
        {place && vertices.length === 0 && (
          <Button
            variant="secondary"
            size="small"
            icon="radio-button-on"
            label={t('console.drawing.drawAround', { radiusKm: SUGGESTED_RADIUS_KM, name: place.name })}
            onPress={() => setVertices(createVerticesAround(place, SUGGESTED_RADIUS_KM))}
          />
        )}
        {problem && problem.code !== 'tooFewVertices' ? (
          <Notice tone="danger" message={t(`console.polygonProblems.${problem.code}`)} />
        ) : (
          <AppText variant="caption" color="textSecondary" align="center">
            {t(problem ? 'console.drawing.startHint' : 'console.drawing.editHint')}
          </AppText>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { position: 'absolute', top: spacing.md, left: spacing.lg, right: spacing.lg },
  hidden: { display: 'none' },
  guidance: {
    minHeight: 76,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
