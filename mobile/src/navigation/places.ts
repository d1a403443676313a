import type { NavigationState, PartialState } from '@react-navigation/native';
import type { ClientsSegment } from './types';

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
  [/Galler|Selection/, 'galleries'],
  [/Link/, 'links'],
  [/Sign/, 'signatures'],
  [/Request/, 'requests'],
  [/Team|Member/, 'team'],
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
