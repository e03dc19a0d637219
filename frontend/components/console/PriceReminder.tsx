import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConsoleMutation } from '../../hooks/console/useConsoleQuery';
import { requestApi } from '../../services/apiClient';
import { showToast } from '../../stores/toastStore';
import type { ConsoleModelSummary } from '../../types/console';
import { getLocalDate, getPriceReminderDays } from '../../utils/priceReminder';
import { Button, Notice, spacing } from '../ui';

export function PriceReminder({ model }: { model: ConsoleModelSummary }): ReactElement | null {
  const { t } = useTranslation();
  const confirmPrice = useConsoleMutation(async () => {
    await requestApi('post', '/company/models/{id}/price-confirmation', {
      path: { id: model.id },
      body: { priceDate: getLocalDate() },
    });
    showToast(t('console.models.priceConfirmed'));
  });
  const remainingDays = getPriceReminderDays(model);
  if (remainingDays === null) return null;
  return (
    <View style={styles.reminder}>
      <Notice
        tone="warning"
        icon="time"
        message={
          remainingDays > 0
            ? t('console.models.priceAging', { count: remainingDays })
            : t('console.models.priceOutdated')
        }
      />
      <Button
        size="small"
        variant="secondary"
        icon="checkmark"
        label={t('console.models.confirmPrice')}
        isLoading={confirmPrice.isPending}
        onPress={confirmPrice.mutate}
      />
    </View>
  );
}

const styles = StyleSheet.create({ reminder: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 } });
