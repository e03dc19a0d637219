import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header, radii, Screen, Skeleton } from '../ui';

export function ArLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('ar.title')} />}>
      <Skeleton radius={radii.lg} style={styles.camera} />
      <Skeleton height={70} radius={radii.lg} />
    </Screen>
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
