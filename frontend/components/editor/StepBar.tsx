import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EditorModel } from '../../types/console';
import { EDITOR_STEPS, isStepComplete, type EditorStep } from '../../utils/editorSteps';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, createThemedStyles, Icon, MIN_TOUCH_SIZE, radii, spacing } from '../ui';

interface StepBarProps {
  model: EditorModel;
  step: EditorStep;
  onChange: (step: EditorStep) => void;
}

export function StepBar({ model, step: currentStep, onChange }: StepBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {EDITOR_STEPS.map((step, index) => {
        const isCurrent = step === currentStep;
        const isComplete = isStepComplete(model, step);
        const name = t(`editor.steps.${step}.name`);
        return (
          <PressableScale
            key={step}
            role="tab"
            aria-selected={isCurrent}
            aria-label={isComplete ? t('editor.completeStep', { name }) : name}
            onPress={() => onChange(step)}
            style={styles.step}
          >
            <View style={[styles.marker, isComplete && styles.complete, isCurrent && styles.current]}>
              {isComplete && !isCurrent ? (
                <Icon name="checkmark" size={16} color="success" />
              ) : (
                <AppText
                  variant="caption"
                  color={isCurrent ? 'onAccent' : 'textSecondary'}
                  maxFontSizeMultiplier={1.2}
                >
                  {index + 1}
                </AppText>
              )}
            </View>
            <AppText
              variant="micro"
              color={isCurrent ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {name}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  step: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: spacing.xs },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  complete: { backgroundColor: colors.successTint },
  current: { backgroundColor: colors.accent },
}));
