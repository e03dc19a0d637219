import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { renderWithProviders } from './renderWithProviders';

const Stack = createNativeStackNavigator();

export function renderAsScreen(component: ComponentType) {
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Subject" component={component} />
    </Stack.Navigator>,
  );
}
