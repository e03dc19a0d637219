import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, typography } from '../ui';

/** Says what the figures count. A screen shows it once. */
export function SunHoursScope(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="micro" color="textSecondary" style={styles.text}>
      {t('sunHours.scope')}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { fontFamily: typography.caption.fontFamily } });
