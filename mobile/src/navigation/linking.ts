import type { LinkingOptions } from '@react-navigation/native';
import { folderRoute } from '../screens/library/routes';
import { pages } from './pages';
import type { RootParams } from './types';

export function createLinking(serverUrl: string): LinkingOptions<RootParams> {
  const pagePaths = Object.entries<{ path: string }>(pages).map(([name, { path }]) => [name, path]);
  return {
    prefixes: ['glassine://', serverUrl],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Home: 'home',
            Library: { screens: { Folder: folderRoute.path } },
            Clients: 'clients/:segment?',
            Settings: 'settings',
            Search: 'search',
          },
        },
        ...Object.fromEntries(pagePaths),
      },
    },
  };
}
