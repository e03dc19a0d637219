import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { useSettingsStore } from '../stores/settingsStore';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// `getComponent` evaluates a screen's modules when it first opens, which keeps three.js out of start-up.
// Every screen is a card, because iOS would draw a native modal above the sheets' portal.
export function RootNavigator(): ReactElement {
  const hasSeenOnboarding = useSettingsStore((state) => state.hasSeenOnboarding);
  if (!hasSeenOnboarding) return <OnboardingScreen />;
  return (
    <Stack.Navigator
      // By default iOS 26 goes back on a swipe from anywhere, which would take drags on photos, plans, sliders and maps.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="ModelDetail"
        getComponent={() => require('../screens/ModelDetailScreen').ModelDetailScreen}
      />
      <Stack.Screen
        name="FloorPlan"
        getComponent={() => require('../screens/FloorPlanScreen').FloorPlanScreen}
      />
      <Stack.Screen name="Compare" getComponent={() => require('../screens/CompareScreen').CompareScreen} />
      <Stack.Screen
        name="CompanyProfile"
        getComponent={() => require('../screens/CompanyProfileScreen').CompanyProfileScreen}
      />
      <Stack.Screen
        name="SavedHomes"
        getComponent={() => require('../screens/SavedHomesScreen').SavedHomesScreen}
      />
      <Stack.Screen
        name="Downloads"
        getComponent={() => require('../screens/DownloadsScreen').DownloadsScreen}
      />
      <Stack.Screen name="Article" getComponent={() => require('../screens/ArticleScreen').ArticleScreen} />
      <Stack.Screen name="Project" getComponent={() => require('../screens/ProjectScreen').ProjectScreen} />
      <Stack.Screen
        name="ProjectMedia"
        getComponent={() => require('../screens/ProjectMediaScreen').ProjectMediaScreen}
      />
      <Stack.Screen
        name="RequestQuote"
        getComponent={() => require('../screens/RequestQuoteScreen').RequestQuoteScreen}
      />
      <Stack.Screen name="SignIn" getComponent={() => require('../screens/SignInScreen').SignInScreen} />
      {/* A drag turns the camera, so it must not also swipe the screen away. */}
      <Stack.Group screenOptions={{ gestureEnabled: false }}>
        <Stack.Screen
          name="RemoteTour"
          getComponent={() => require('../screens/RemoteTourScreen').RemoteTourScreen}
        />
        <Stack.Screen
          name="ModelPreview"
          getComponent={() => require('../screens/ModelPreviewScreen').ModelPreviewScreen}
        />
      </Stack.Group>
      <Stack.Screen
        name="ArPlacement"
        // A swipe from the edge would compete with dragging the house.
        options={{ gestureEnabled: false }}
        getComponent={() => require('../screens/ArPlacementScreen').ArPlacementScreen}
      />
      <Stack.Screen
        name="CompanyConsole"
        getComponent={() => require('../screens/CompanyConsoleScreen').CompanyConsoleScreen}
      />
      <Stack.Screen
        name="ConsoleProfile"
        getComponent={() => require('../screens/ConsoleProfileScreen').ConsoleProfileScreen}
      />
      <Stack.Screen
        name="ConsoleTeam"
        getComponent={() => require('../screens/ConsoleTeamScreen').ConsoleTeamScreen}
      />
      <Stack.Screen
        name="ConsoleRegions"
        getComponent={() => require('../screens/ConsoleRegionsScreen').ConsoleRegionsScreen}
      />
      <Stack.Screen
        name="RegionDrawing"
        getComponent={() => require('../screens/RegionDrawingScreen').RegionDrawingScreen}
      />
      <Stack.Screen
        name="ConsoleModels"
        getComponent={() => require('../screens/ConsoleModelsScreen').ConsoleModelsScreen}
      />
      <Stack.Screen
        name="ModelEditor"
        getComponent={() => require('../screens/ModelEditorScreen').ModelEditorScreen}
      />
      <Stack.Screen
        name="TerraceEditor"
        getComponent={() => require('../screens/TerraceEditorScreen').TerraceEditorScreen}
      />
      <Stack.Screen
        name="ConsoleInbox"
        getComponent={() => require('../screens/ConsoleInboxScreen').ConsoleInboxScreen}
      />
      <Stack.Screen
        name="ConsoleRequest"
        getComponent={() => require('../screens/ConsoleRequestScreen').ConsoleRequestScreen}
      />
    </Stack.Navigator>
  );
}
