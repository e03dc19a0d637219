import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestList } from '../components/quotes/RequestList';
import { Button, EmptyState, LargeHeader, Screen } from '../components/ui';
import { useUser } from '../stores/sessionStore';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen header={<LargeHeader title={t('quotes.list.title')} />} isScrollable={!user}>
      {user ? (
        <RequestList key={user.id} accountId={user.id} />
      ) : (
        <EmptyState
          hasPictures
          icon="chatbubbles"
          title={t('quotes.list.signedOutTitle')}
          message={t('quotes.list.signedOutMessage')}
        >
          <Button label={t('account.signIn.title')} onPress={() => navigation.navigate('SignIn')} />
        </EmptyState>
      )}
    </Screen>
  );
}
