import type { DraftSpecs } from '../../hooks/console/useDraftSpecs';
import type { ModelUploads } from '../../hooks/console/useModelUploads';
import type { EditorModel } from '../../types/console';
import type { EditorStep } from '../../utils/editorSteps';

export interface StepProps {
  model: EditorModel;
  draft: DraftSpecs;
  uploads: ModelUploads;
  onStepChange: (step: EditorStep) => void;
}
