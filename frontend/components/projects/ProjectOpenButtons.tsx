import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps, Row } from '../ui';

export function ProjectOpenButtons({
  projectId,
  size,
}: {
  projectId: string;
  size?: ButtonProps['size'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row isWrapping>
      <Button
        size={size}
        icon="scan-outline"
        label={t('projects.openInAr')}
        onPress={() => navigation.navigate('ArPlacement', { projectId })}
        style={styles.button}
      />
      <Button
        size={size}
        variant="secondary"
        icon="walk-outline"
        label={t('projects.remoteTour')}
        onPress={() => navigation.navigate('RemoteTour', { projectId })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
