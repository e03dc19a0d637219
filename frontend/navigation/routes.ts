import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Catalog: undefined;
  Companies: undefined;
  Projects: undefined;
  Requests: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ModelDetail: { modelId: string };
  Compare: undefined;
  SavedHomes: undefined;
  FloorPlan: { modelId: string };
  Downloads: undefined;
  Article: { topic: 'help' | 'legal' | 'credits' };
  CompanyProfile: { companyId: string };

  ArPlacement: { modelId: string } | { projectId: string };

  Project: { projectId: string };
  ProjectMedia: { projectId: string; mediaId: string };

  RemoteTour: { projectId: string };
  ModelPreview: { modelId: string };

  SignIn: undefined;
  RequestQuote: { modelId: string; projectId?: string };

  CompanyConsole: undefined;
  ConsoleProfile: undefined;
  ConsoleTeam: undefined;
  ConsoleRegions: undefined;
  RegionDrawing: { regionId: string } | undefined;
  ConsoleModels: undefined;
  ModelEditor: { modelId: string };
  TerraceEditor: { modelId: string };
  ConsoleInbox: { modelId: string; modelName: string } | undefined;
  ConsoleRequest: { quoteId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
