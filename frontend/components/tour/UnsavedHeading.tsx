import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { doesPoolOverlapHouse } from '../../../backend/src/rules/pool';
import { roundBearing } from '../../geometry/angles';
import { useProjectActions } from '../../hooks/projects/useProjectActions';
import { showToast } from '../../stores/toastStore';
import type { Project } from '../../types/project';
import { AppText, Button, Row } from '../ui';

interface UnsavedHeadingProps {
  project: Project;
  headingDeg: number;
  onReset: () => void;
}

/** A turn in the tour is a trial until the user saves it to the project. */
export function UnsavedHeading({ project, headingDeg, onReset }: UnsavedHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { updateProject } = useProjectActions();
  const { mutate: saveHeading, isPending } = useMutation({
    mutationFn: () => updateProject(project.id, { headingDeg }),
    onSuccess: () => showToast(t('sunHours.orientation.saved')),
    onError: () => showToast(t('sunHours.orientation.saveFailed'), 'error'),
  });
  const { footprintPolygon } = project.model.version.manifest;
  const isOverlapping =
    project.pool !== null && doesPoolOverlapHouse(project.pool, footprintPolygon, { ...project, headingDeg });

  return (
    <Row gap="xs">
      <AppText variant="caption" color={isOverlapping ? 'danger' : 'text'} style={styles.message}>
        {isOverlapping
          ? t('sunHours.orientation.overlap')
          : t('sunHours.orientation.turned', { heading: roundBearing(headingDeg) })}
      </AppText>
      <Button size="small" variant="plain" label={t('sunHours.orientation.reset')} onPress={onReset} />
      <Button
        size="small"
        label={t('sunHours.orientation.keep')}
        isDisabled={isOverlapping}
        isLoading={isPending}
        onPress={() => saveHeading()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
