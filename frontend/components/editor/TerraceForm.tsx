import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findPolygonProblem } from '../../../backend/src/rules/polygonValidity';
import type { GroundPoint } from '../../geometry/types';
import { useFormExit } from '../../hooks/console/useFormExit';
import { useReimport } from '../../hooks/console/useReimport';
import type { ModelVersion } from '../../types/catalog';
import type { EditorModel } from '../../types/console';
import { createTerraceAlong, FACADES } from '../../utils/modelAdjustments';
import { AppText, Button, Chip, Field, Header, IconButton, Notice, Row, Screen } from '../ui';
import { TerraceCanvas } from './TerraceCanvas';

export function TerraceForm({ model, version }: { model: EditorModel; version: ModelVersion }): ReactElement {
  const { t } = useTranslation();
  const { terracePolygon, footprintPolygon, unit, frontSide } = version.manifest;
  const [history, setHistory] = useState<GroundPoint[][]>([terracePolygon ?? []]);
  const vertices = history[history.length - 1];
  const isDirty = history.length > 1;
  const setVertices = (nextVertices: GroundPoint[]): void => setHistory([...history, nextVertices]);
  const problem = vertices.length === 0 ? null : findPolygonProblem(vertices.map(({ x, z }) => [x, z]));
  const reimport = useReimport(model);
  useFormExit({ isDirty, isSaved: reimport.isSuccess });

  function saveTerrace(): void {
    // The unit and the front are fixed, because the vertices hold only in the frame that they were drawn in.
    reimport.mutate({ unit, frontSide, terracePolygon: vertices.length > 0 ? vertices : null });
  }

  return (
    <Screen
      header={
        <Header
          title={t('editor.terrace.title')}
          trailing={
            <IconButton
              icon="arrow-undo"
              label={t('console.undo')}
              isDisabled={!isDirty}
              onPress={() => setHistory(history.slice(0, -1))}
            />
          }
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isDirty || problem !== null}
          isLoading={reimport.isPending}
          onPress={saveTerrace}
        />
      }
    >
      <AppText color="textSecondary">{t('editor.terrace.hint')}</AppText>
      {/* The first tap starts a new outline; it does not extend the saved one. */}
      <TerraceCanvas
        version={version}
        vertices={vertices}
        onAddVertex={(vertex) => setVertices(isDirty ? [...vertices, vertex] : [vertex])}
      />
      {problem && problem.code !== 'tooFewVertices' && (
        <Notice tone="danger" message={t(`console.polygonProblems.${problem.code}`)} />
      )}
      <Field label={t('editor.terrace.presets')}>
        <Row isWrapping>
          {FACADES.map((facade) => (
            <Chip
              key={facade}
              label={t(`editor.facades.${facade}`)}
              onPress={() => setVertices(createTerraceAlong(footprintPolygon, facade))}
            />
          ))}
        </Row>
      </Field>
      {vertices.length > 0 && (
        <Button
          variant="neutral"
          size="small"
          label={t('editor.terrace.clear')}
          onPress={() => setVertices([])}
        />
      )}
    </Screen>
  );
}
