import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { showToast } from '../../stores/toastStore';
import type { CompanyQuote } from '../../types/console';
import { getMailUrl, getPhoneUrl } from '../../utils/contactUrls';
import { AppText, Button, Card, Row } from '../ui';
import { RequestStatusBadge } from './RequestStatusBadge';

export function BuyerCard({ quote }: { quote: CompanyQuote }): ReactElement {
  const { t } = useTranslation();
  const { name, email, phone, modelName } = quote;
  const openUrl = (url: string): Promise<unknown> =>
    Linking.openURL(url).catch(() => showToast(t('inbox.noApp'), 'error'));
  return (
    <Card>
      <RequestStatusBadge status={quote.status} />
      <View>
        <AppText role="heading" variant="heading">
          {name ?? t('inbox.deletedBuyer')}
        </AppText>
        <AppText color="textSecondary" selectable>
          {email === null ? t('inbox.erased') : [email, phone].filter(Boolean).join('\n')}
        </AppText>
      </View>
      {email !== null && (
        <Row>
          {phone !== null && (
            <Button
              variant="secondary"
              size="small"
              icon="call"
              label={t('inbox.call')}
              style={styles.action}
              onPress={() => openUrl(getPhoneUrl(phone))}
            />
          )}
          <Button
            variant="secondary"
            size="small"
            icon="mail"
            label={t('inbox.email')}
            style={styles.action}
            onPress={() => openUrl(getMailUrl(email, t('inbox.mailSubject', { modelName })))}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
