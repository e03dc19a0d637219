import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroScreen, radii, Skeleton, spacing } from '../ui';

export function ModelDetailSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroScreen title="" hero={<Skeleton radius={0} height="100%" />}>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <Skeleton height={50} radius={radii.md} />
        <Skeleton width="60%" height={32} />
        <Skeleton width="40%" height={18} />
        <Skeleton height={140} radius={radii.lg} />
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
