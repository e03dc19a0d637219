import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_STAGE_NAME_LENGTH } from '../../../backend/src/rules/console';
import { useReimport } from '../../hooks/console/useReimport';
import { STAGE_GROUPS } from '../../scene/stages';
import type { Stage } from '../../types/console';
import { getPartLabel } from '../../utils/getPartLabel';
import { Button, Card, Chip, OptionSheet, Row, TextField } from '../ui';
import { ImportStatus } from './ImportStatus';
import type { StepProps } from './stepProps';

const COLLAPSED_GROUP_COUNT = 6;

export function StagesStep({ model, draft }: StepProps): ReactElement {
  const { t } = useTranslation();
  const reimport = useReimport(model, draft.saveSpecs);
  const [selectedGroup, setSelectedGroup] = useState<{ name: string; stage: Stage }>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [expandedStage, setExpandedStage] = useState<Stage>();
  const { stageNames } = draft.specs;

  // A reassignment shows at once, while the import that applies it is still running.
  const stageByGroupName = model.latestImport?.options.stageByGroupName ?? {};
  const canReassign = model.latestImport !== null && model.latestImport.status !== 'failed';
  const sourceGroups = canReassign ? (model.version?.manifest.sourceGroups ?? []) : [];
  const groups = sourceGroups.map(({ name, stage }) => ({
    name,
    stage: Object.hasOwn(stageByGroupName, name) ? stageByGroupName[name] : stage,
  }));

  function renderStage(stage: Stage, index: number): ReactElement {
    const stageGroups = groups.filter((group) => group.stage === stage);
    const visibleGroups = stage === expandedStage ? stageGroups : stageGroups.slice(0, COLLAPSED_GROUP_COUNT);
    return (
      <Card key={stage}>
        <TextField
          label={t('editor.stages.label', { number: index + 1, name: t(`tour.stages.${stage}`) })}
          placeholder={t('editor.stages.rename')}
          value={stageNames[stage] ?? ''}
          onChangeText={(name) => draft.editSpecs({ stageNames: { ...stageNames, [stage]: name } })}
          maxLength={MAX_STAGE_NAME_LENGTH}
        />
        {visibleGroups.length > 0 && (
          <Row isWrapping style={styles.parts}>
            {visibleGroups.map((group) => (
              <Chip
                key={group.name}
                icon="swap-vertical"
                label={getPartLabel(group.name)}
                onPress={() => {
                  setSelectedGroup(group);
                  setIsSheetOpen(true);
                }}
              />
            ))}
          </Row>
        )}
        {visibleGroups.length < stageGroups.length && (
          <Button
            variant="plain"
            size="small"
            label={t('editor.stages.showAll', { groupCount: stageGroups.length })}
            onPress={() => setExpandedStage(stage)}
          />
        )}
      </Card>
    );
  }

  return (
    <>
      {STAGE_GROUPS.map(renderStage)}
      <ImportStatus model={model} draft={draft} />
      {selectedGroup && (
        <OptionSheet
          title={t('editor.stages.move', { name: getPartLabel(selectedGroup.name) })}
          isOpen={isSheetOpen}
          options={STAGE_GROUPS.map((value) => ({
            value,
            label: stageNames[value] || t(`tour.stages.${value}`),
          }))}
          value={selectedGroup.stage}
          onChange={(stage) =>
            stage !== selectedGroup.stage &&
            reimport.mutate({ stageByGroupName: { ...stageByGroupName, [selectedGroup.name]: stage } })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ parts: { rowGap: 0 } });
