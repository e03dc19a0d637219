import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../components/account/AccountCard';
import { AccountRows } from '../components/account/AccountRows';
import { ConsoleRow } from '../components/console/ConsoleRow';
import { PreferenceRows } from '../components/profile/PreferenceRows';
import { AppText, LargeHeader, ListGroup, ListRow, Screen } from '../components/ui';
import { useFavoritesStore } from '../stores/favoritesStore';

const ARTICLES = [
  { topic: 'help', icon: 'help-circle-outline' },
  { topic: 'legal', icon: 'shield-checkmark-outline' },
  { topic: 'credits', icon: 'ribbon-outline' },
] as const;

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favoriteCount = useFavoritesStore((state) => state.models.length);
  return (
    <Screen header={<LargeHeader title={t('common.tabs.profile')} />}>
      <AccountCard />
      <ListGroup>
        <ListRow
          icon="heart-outline"
          title={t('catalog.saved.title')}
          value={favoriteCount > 0 ? String(favoriteCount) : undefined}
          onPress={() => navigation.navigate('SavedHomes')}
        />
        <ConsoleRow />
      </ListGroup>
      <PreferenceRows />
      <ListGroup title={t('profile.about')}>
        {ARTICLES.map(({ topic, icon }) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`articles.${topic}.title`)}
            onPress={() => navigation.navigate('Article', { topic })}
          />
        ))}
      </ListGroup>
      <AccountRows />
      <AppText variant="caption" color="textSecondary" align="center">
        Sunplot {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
