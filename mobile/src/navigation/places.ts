import type { AppPath } from '@glassine/core/rules/appAddresses';
import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { pages, type PageParams } from './pages';
import { toSegment } from './segments';
import type { ClientsSegment, RootParams } from './types';

/** An entry of the sidebar. */
export type Place = 'home' | 'library' | 'search' | ClientsSegment | 'team' | 'trash' | 'settings';

/** By how a page's address begins. What is left is under Settings. */
const placesOfPages: [AppPath, Place][] = [
  ['activity', 'home'],
  ['client', 'clients'],
  ['gallery', 'galleries'],
  ['link', 'links'],
  ['request', 'requests'],
  ['signature', 'signatures'],
  ['new-signature', 'signatures'],
  ['template', 'signatures'],
  ['in-person', 'signatures'],
  ['releases', 'signatures'],
  ['join', 'team'],
  ['settings/team', 'team'],
  ['settings/studio', 'team'],
  ['settings/deleted', 'trash'],
];

interface Shown {
  name: string;
  params?: { screen?: string; params?: Shown['params']; segment?: unknown };
  state?: { index?: number; routes: readonly Shown[] };
}

function placeOfTabs({ state, params }: Shown): Place {
  // Tabs that were only just pushed have no state yet.
  const tab = state?.routes.at(state.index ?? -1) ?? {
    name: params?.screen,
    params: params?.params,
  };
  if (tab.name === 'Clients') return toSegment(tab.params?.segment);
  return (tab.name?.toLowerCase() ?? 'home') as Place;
}

/** The sidebar entry that the screen in front belongs to. */
export function currentPlace({ routes, index }: NavigationState): Place {
  const route = routes[index] as Shown;
  if (route.name === 'Tabs') return placeOfTabs(route);
  const { path } = pages[route.name as keyof PageParams];
  return placesOfPages.find(([start]) => path.startsWith(start))?.[1] ?? 'settings';
}

function tabOf(place: Exclude<Place, 'team' | 'trash'>): RootParams['Tabs'] {
  switch (place) {
    case 'home':
      return { screen: 'Home' };
    case 'library':
      return { screen: 'Library', params: { screen: 'Folder', params: {}, pop: true } };
    case 'search':
      return { screen: 'Search' };
    case 'settings':
      return { screen: 'Settings' };
    default:
      return { screen: 'Clients', params: { segment: place } };
  }
}

/** The browser's history grows only with a push or a change of tab, so each move is one of those. */
export function moveTo(place: Place, isOnTabs: boolean): NavigationAction {
  if (place === 'team') return CommonActions.navigate('Team');
  if (place === 'trash') return CommonActions.navigate('Trash');
  return isOnTabs
    ? CommonActions.navigate('Tabs', tabOf(place))
    : StackActions.push('Tabs', tabOf(place));
}
