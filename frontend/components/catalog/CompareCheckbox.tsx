import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  addComparedModel,
  MAX_COMPARED_MODELS,
  removeComparedModel,
  useIsCompared,
} from '../../stores/compareStore';
import { showToast } from '../../stores/toastStore';
import type { ModelSummary } from '../../types/catalog';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, createThemedStyles, Icon, MIN_TOUCH_SIZE, radii, spacing } from '../ui';

export function CompareCheckbox({
  model,
  style,
}: {
  model: ModelSummary;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isChecked = useIsCompared(model.id);
  const color = isChecked ? 'onAccent' : 'text';

  function toggleSelection(): void {
    if (isChecked) removeComparedModel(model.id);
    else if (!addComparedModel(model))
      showToast(t('compare.limitReached', { count: MAX_COMPARED_MODELS }), 'info');
  }

  return (
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t('compare.selectModel', { name: model.name })}
      onPress={toggleSelection}
      style={[styles.touchArea, style]}
    >
      <View style={[styles.pill, isChecked && styles.checked]}>
        <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={18} color={color} />
        <AppText variant="caption" color={color}>
          {t('compare.title')}
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingLeft: 10,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.accent },
}));
