import type { AppPath } from '@glassine/core/rules/appAddresses';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { FunctionComponent } from 'react';
import type { FolderParams } from '../screens/library/routes';
import type { PageParams } from './pages';

export interface ScreenProps<Params> {
  route: undefined extends Params ? { params?: Params } : { params: Params };
}

export interface Route<Params> {
  screen: FunctionComponent<ScreenProps<Params>>;
  /** The screen's address. Params end up in it, so they are ids and never names. */
  path: AppPath;
}

export type Routes<Params> = { [Name in keyof Params]: Route<Params[Name]> };

export type ClientsSegment = 'clients' | 'galleries' | 'links' | 'requests' | 'signatures';

export type LibraryStackParams = { Folder: FolderParams };

export type TabParams = {
  Home: undefined;
  Library: NavigatorScreenParams<LibraryStackParams> | undefined;
  Clients: { segment?: ClientsSegment } | undefined;
  Settings: undefined;
  Search: undefined;
};

export type RootParams = PageParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };
