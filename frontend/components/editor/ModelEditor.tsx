import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDraftSpecs } from '../../hooks/console/useDraftSpecs';
import { confirmLeaving } from '../../hooks/console/useFormExit';
import { useModelUploads } from '../../hooks/console/useModelUploads';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { EditorModel } from '../../types/console';
import { EDITOR_STEPS, getInitialStep, type EditorStep } from '../../utils/editorSteps';
import { ConsoleOfflineBanner } from '../console/ConsoleOfflineBanner';
import { AppText, Button, Header, Row, Screen, spacing } from '../ui';
import { FileStep } from './FileStep';
import { ImagesStep } from './ImagesStep';
import { PlanStep } from './PlanStep';
import { PriceStep } from './PriceStep';
import { PublishButton } from './PublishButton';
import { ReviewStep } from './ReviewStep';
import { SaveStatus } from './SaveStatus';
import { SpecsStep } from './SpecsStep';
import { StagesStep } from './StagesStep';
import { StepBar } from './StepBar';
import type { StepProps } from './stepProps';

const STEP_COMPONENTS: Record<EditorStep, ComponentType<StepProps>> = {
  file: FileStep,
  specs: SpecsStep,
  images: ImagesStep,
  plan: PlanStep,
  price: PriceStep,
  stages: StagesStep,
  review: ReviewStep,
};

export function ModelEditor({ model }: { model: EditorModel }): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState(() => getInitialStep(model));
  const draft = useDraftSpecs(model);
  const uploads = useModelUploads(model, draft.saveSpecs);
  const isUploading = Object.values(uploads).some(({ progress }) => progress !== null);
  // On a small phone the step bar and the keyboard together would leave no room for the field.
  const isKeyboardVisible = useIsKeyboardVisible();
  const Step = STEP_COMPONENTS[step];
  const stepIndex = EDITOR_STEPS.indexOf(step);

  useLeaveGuard(draft.status !== 'saved' || isUploading, async () => {
    const isSaved = await draft.saveSpecs().then(
      () => draft.status !== 'invalid',
      () => false,
    );
    if (isUploading) return confirmLeaving(t('editor.leaveUploading'));
    return isSaved || confirmLeaving();
  });

  return (
    <Screen
      // A new key scrolls each step to its top.
      key={step}
      header={
        <>
          <Header title={draft.specs.name.trim() || t('editor.newModel')} />
          {!isKeyboardVisible && <StepBar model={model} step={step} onChange={setStep} />}
        </>
      }
      footer={
        <>
          <SaveStatus model={model} draft={draft} />
          <Row>
            {stepIndex > 0 && (
              <Button
                variant="neutral"
                label={t('editor.previous')}
                onPress={() => setStep(EDITOR_STEPS[stepIndex - 1])}
              />
            )}
            <View style={styles.mainAction}>
              {step === 'review' ? (
                <PublishButton model={model} draft={draft} isUploading={isUploading} />
              ) : (
                <Button label={t('editor.next')} onPress={() => setStep(EDITOR_STEPS[stepIndex + 1])} />
              )}
            </View>
          </Row>
        </>
      }
    >
      <ConsoleOfflineBanner />
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {t(`editor.steps.${step}.title`)}
        </AppText>
        <AppText color="textSecondary">{t(`editor.steps.${step}.intro`)}</AppText>
      </View>
      <Step model={model} draft={draft} uploads={uploads} onStepChange={setStep} />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs }, mainAction: { flex: 1 } });
