import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// `getComponent` evaluates a screen's modules when it first opens, which keeps three.js out of start-up.
// Every screen is a card, because iOS would draw a native modal above the sheets' portal.
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="ModelDetail"
        getComponent={() => require('../screens/ModelDetailScreen').ModelDetailScreen}
      />
      <Stack.Screen name="SignIn" getComponent={() => require('../screens/SignInScreen').SignInScreen} />
    </Stack.Navigator>
  );
}
