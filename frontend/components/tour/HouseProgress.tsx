import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useModelDownloadProgress } from '../../hooks/useModelFiles';
import { AppText, IconTile, ProgressBar, spacing } from '../ui';

export function HouseProgress({ versionId }: { versionId: string }): ReactElement {
  const { t } = useTranslation();
  const progress = useModelDownloadProgress(versionId);
  return (
    <View style={styles.container}>
      <IconTile icon="cube-outline" size={56} />
      <AppText variant="label" color="textSecondary" align="center">
        {t('tour.loading')}
      </AppText>
      <ProgressBar label={t('tour.loading')} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: 200,
  },
});
