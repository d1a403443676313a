import { CommonActions, StackActions, type NavigationAction, type NavigationState, type PartialState } from '@react-navigation/native';
import type { ClientsSegment, RootParams } from './types';

export const clientsSegments: readonly ClientsSegment[] = [
  'galleries',
  'links',
  'requests',
  'signatures',
];

/** Reads a segment from an address, which may hold anything. */
export function toSegment(param: unknown): ClientsSegment {
  return clientsSegments.find((segment) => segment === param) ?? 'galleries';
}

/** An entry of the sidebar. */
export type Place = 'home' | 'library' | 'search' | ClientsSegment | 'team' | 'trash' | 'settings';

const placesByScreen: [RegExp, Place][] = [
  [/^(Home|Activity)/, 'home'],
  [/^Library/, 'library'],
  [/^Search/, 'search'],
  [/^(Gallery|Picks)/, 'galleries'],
  [/Link/, 'links'],
  [/Sign/, 'signatures'],
  [/Request/, 'requests'],
  [/Team/, 'team'],
  [/Trash/, 'trash'],
];

type State = NavigationState | PartialState<NavigationState>;

/** The sidebar entry that the screen in front belongs to. */
export function currentPlace(state: State | undefined): Place {
  const route = state?.routes.at(state.index ?? -1);
  if (!route) return 'home';
  if (route.name === 'Tabs') return currentPlace(route.state);
  if (route.name === 'Clients')
    return toSegment(route.params && 'segment' in route.params && route.params.segment);
  return placesByScreen.find(([screens]) => screens.test(route.name))?.[1] ?? 'settings';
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
export function moveTo(place: Place, current: Place, isOnTabs: boolean): NavigationAction {
  if (place === 'team') return CommonActions.navigate('Team');
  if (place === 'trash') return CommonActions.navigate('Trash');
  const sharesTab = place !== current && [place, current].every((one) => one === toSegment(one));
  return isOnTabs && !sharesTab
    ? CommonActions.navigate('Tabs', tabOf(place))
    : StackActions.push('Tabs', tabOf(place));
}
