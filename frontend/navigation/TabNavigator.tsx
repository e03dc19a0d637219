import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, Icon, radii, typography, useTheme } from '../components/ui';
import { CatalogScreen } from '../screens/CatalogScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 62;

type TabIconName = 'home' | 'map' | 'cube' | 'chatbubbles' | 'person';

function TabIcon({ name, isFocused }: { name: TabIconName; isFocused: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.iconTile, isFocused && styles.focusedIconTile]}>
      <Icon
        name={isFocused ? name : `${name}-outline`}
        size={22}
        color={isFocused ? 'accent' : 'textSecondary'}
      />
    </View>
  );
}

function getTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <TabIcon name={icon} isFocused={focused} />,
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarIconStyle: styles.iconTile,
        tabBarItemStyle: styles.item,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Catalog"
        component={CatalogScreen}
        options={getTabOptions(t('common.tabs.catalog'), 'home')}
      />
      <Tab.Screen
        name="Companies"
        getComponent={() => require('../screens/CompaniesScreen').CompaniesScreen}
        options={getTabOptions(t('common.tabs.companies'), 'map')}
      />
      <Tab.Screen
        name="Projects"
        getComponent={() => require('../screens/ProjectsScreen').ProjectsScreen}
        options={getTabOptions(t('common.tabs.projects'), 'cube')}
      />
      <Tab.Screen
        name="Requests"
        getComponent={() => require('../screens/RequestsScreen').RequestsScreen}
        options={getTabOptions(t('common.tabs.requests'), 'chatbubbles')}
      />
      <Tab.Screen
        name="Profile"
        getComponent={() => require('../screens/ProfileScreen').ProfileScreen}
        options={getTabOptions(t('common.tabs.profile'), 'person')}
      />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { paddingTop: 2 },
  // The negative margin returns the tab button's padding to the label, which "Solicitudes" needs on a small phone.
  label: { ...typography.micro, marginHorizontal: -4, maxWidth: 80 },
  iconTile: {
    width: 48,
    height: 30,
    marginBottom: 1,
    borderRadius: radii.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  focusedIconTile: { backgroundColor: colors.accentTint },
}));
