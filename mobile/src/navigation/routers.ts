import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';
import { toSegment } from './segments';
import type { TabParams } from './types';

// A browser gets one history entry for each item in a navigator's `history`. These two overrides
// add items for the steps that change no route.

export const COVER = { type: 'COVER' };
export const UNCOVER = { type: 'UNCOVER' };

export const isCovered = (state: { history?: unknown } | undefined): boolean =>
  Boolean(state?.history);

const uncovered = <State extends { history?: unknown }>(state: State): State =>
  isCovered(state) ? { ...state, history: undefined } : state;

/** Lets something that is no screen cover a stack. Any move on that stack takes its place. */
export function withCover<State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      if (action.type === UNCOVER.type) return uncovered(state);
      if (action.type === COVER.type) {
        return { ...state, history: [...state.routes.map(({ key }) => key), COVER.type] };
      }
      const next = stack.getStateForAction(state, action, options);
      return next && action.type !== 'SET_PARAMS' ? uncovered(next) : next;
    },
  };
}

function shownSegment({ routes, index }: NavigationState): string | undefined {
  const tab = routes[index];
  if (tab?.name !== 'Clients') return undefined;
  return toSegment((tab.params as TabParams['Clients'])?.segment);
}

/** Counts a move from one Clients list to another as a change of tab. */
export function withSegmentSteps<State extends NavigationState, Action extends NavigationAction>(
  tabs: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = tabs.getStateForAction(state, action, options);
      if (action.type !== 'NAVIGATE' || next?.stale !== false) return next;
      const [from, to] = [shownSegment(state), shownSegment(next)];
      if (!from || !to || from === to) return next;
      return { ...next, history: [...(state.history ?? []), next.history?.at(-1)] };
    },
  };
}
