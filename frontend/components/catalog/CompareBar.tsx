import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import {
  clearComparedModels,
  MIN_COMPARED_MODELS,
  removeComparedModel,
  useCompareStore,
} from '../../stores/compareStore';
import { Entrance } from '../interactive/Entrance';
import { PressableScale } from '../interactive/PressableScale';
import {
  AppText,
  Button,
  createThemedStyles,
  IconButton,
  MIN_TOUCH_SIZE,
  radii,
  RemoteImage,
  Row,
  shadows,
  spacing,
} from '../ui';

/** Renders nothing until a model is selected. */
export function CompareBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const models = useCompareStore((state) => state.models);
  if (models.length === 0) return null;
  const canCompare = models.length >= MIN_COMPARED_MODELS;
  return (
    <Entrance style={[styles.bar, { paddingBottom: spacing.sm + bottomInset }]}>
      <IconButton
        icon="close"
        variant="plain"
        label={t('compare.clearSelection')}
        onPress={clearComparedModels}
      />
      <Row gap="xs">
        {models.map(({ id, name, coverImage }) => (
          <PressableScale
            key={id}
            aria-label={t('compare.removeModel', { name })}
            onPress={() => removeComparedModel(id)}
          >
            <RemoteImage
              url={coverImage.thumbnailUrl}
              blurhash={coverImage.blurhash}
              style={styles.thumbnail}
            />
          </PressableScale>
        ))}
      </Row>
      <View style={styles.hint}>
        {!canCompare && (
          <AppText variant="caption" color="textSecondary">
            {t('compare.selectAnother')}
          </AppText>
        )}
      </View>
      <Button
        size="small"
        label={t('compare.title')}
        isDisabled={!canCompare}
        onPress={() => navigation.navigate('Compare')}
      />
    </Entrance>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  thumbnail: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radii.sm },
  hint: { flex: 1, paddingHorizontal: spacing.sm },
}));
