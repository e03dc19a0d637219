import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import type { ProjectSaving } from '../../hooks/ar/useProjectSaving';
import { setMode } from '../../stores/ar/arStore';
import type { ModelDetail } from '../../types/catalog';
import { SaveProjectForm } from '../projects/SaveProjectForm';
import { Button } from '../ui';
import { ArPanel } from './ArPanel';

const PLOT_MARGIN_M = 20;
const PLOT_SIZE_STEP_M = 5;

function suggestPlotSide(footprintSideM: number): number {
  return Math.ceil((footprintSideM + PLOT_MARGIN_M) / PLOT_SIZE_STEP_M) * PLOT_SIZE_STEP_M;
}

interface SavePanelProps extends Pick<ProjectSaving, 'project' | 'save'> {
  isOpen: boolean;
  model: ModelDetail;
  /** The place that the user searched for, if any. */
  suggestedPlotLabel: string;
}

/** Hidden rather than unmounted when it closes, so that typed text survives a retaken photo. */
export function SavePanel({
  isOpen,
  model,
  suggestedPlotLabel,
  project,
  save,
}: SavePanelProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useArSession();
  const hasPhoto = useArState(({ anchor }) => anchor !== null);
  const { footprintWidthM, footprintDepthM } = model.version.manifest;
  // A project that is named after its model follows a swap; a name that the user typed stays.
  const name = project && project.name !== project.model.name ? project.name : model.name;
  const { plotLabel, plotWidthM, plotDepthM } = project ?? {
    plotLabel: suggestedPlotLabel,
    plotWidthM: suggestPlotSide(footprintWidthM),
    plotDepthM: suggestPlotSide(footprintDepthM),
  };

  return (
    <View style={isOpen ? styles.open : styles.hidden}>
      <ArPanel title={t('ar.toolbar.save')} onClose={isOpen ? () => setMode(store, 'edit') : undefined}>
        <SaveProjectForm
          key={project ? name : `${model.id}/${suggestedPlotLabel}`}
          defaultValues={{ name, plotLabel, plotWidthM, plotDepthM }}
          isSaving={save.isPending}
          hasFailed={save.isError}
          onSubmit={(details) => save.mutate(details)}
        >
          <Button
            label={t(hasPhoto ? 'ar.save.retakePhoto' : 'ar.save.takePhoto')}
            icon="camera-outline"
            variant="plain"
            size="small"
            onPress={() => setMode(store, 'referencePhoto')}
          />
        </SaveProjectForm>
      </ArPanel>
    </View>
  );
}

const styles = StyleSheet.create({ open: { flexShrink: 1 }, hidden: { display: 'none' } });
