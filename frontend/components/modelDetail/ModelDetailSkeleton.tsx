import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, radii, Row, Screen, Skeleton, spacing } from '../ui';
import { MEDIA_ASPECT_RATIO } from './ModelMedia';

export function ModelDetailSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} header={<Header title="" />}>
      <Skeleton radius={0} style={styles.media} />
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <Skeleton height={50} radius={radii.md} />
        <Skeleton width="60%" height={32} />
        <Skeleton width="40%" height={18} />
        <Row>
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} width="auto" height={92} radius={radii.md} style={styles.tile} />
          ))}
        </Row>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  media: { aspectRatio: MEDIA_ASPECT_RATIO },
  content: { gap: spacing.lg, padding: spacing.lg },
  tile: { flex: 1 },
});
