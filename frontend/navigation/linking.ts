import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['sunplot://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Catalog: '',
          Companies: 'companies',
          Projects: 'projects',
          Requests: 'requests',
          Profile: 'profile',
        },
      },
      ModelDetail: 'models/:modelId',
      Compare: 'compare',
      SavedHomes: 'saved',
      CompanyProfile: 'companies/:companyId',
      ArPlacement: 'place',
      Project: 'projects/:projectId',
      RemoteTour: 'projects/:projectId/tour',
      ModelPreview: 'models/:modelId/preview',
      SignIn: 'sign-in',
      RequestQuote: 'models/:modelId/quote',
      CompanyConsole: 'console',
      ConsoleModels: 'console/models',
      ModelEditor: 'console/models/:modelId',
      ConsoleInbox: 'console/inbox',
      ConsoleRequest: 'console/inbox/:quoteId',
    },
  },
};
