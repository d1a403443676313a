import { CommonActions, usePreventRemove } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { confirmDiscard } from '../components/sheet/ask';
import { useServices } from '../services/useServices';
import { RemountContext } from './resting';
import { useAppNavigation } from './useAppNavigation';

/** One for each form with unsaved work. It gives false if the person chooses to stay. */
const guards = new Set<() => Promise<boolean>>();

/** Has a browser ask before a reload, or before its tab is closed. */
export function useLeaveWarning(holdsWork: boolean): void {
  const { warnBeforeLeaving } = useServices();
  useEffect(() => (holdsWork ? warnBeforeLeaving?.() : undefined), [holdsWork, warnBeforeLeaving]);
}

interface Options {
  /** Removes what the form keeps outside its own state, such as a saved draft. */
  onDiscard?(): Promise<unknown>;
  /** A reload brings the work back, and so needs no question. */
  survivesReload?: boolean;
  /** Given while the form is on a later step, for Back to return from. */
  onBack?(): void;
}

/**
 * Asks before a page's form is left, by Back, the sidebar or a reload. A sheet does the same with
 * `dirty`. Pushing another page asks nothing, since the form waits beneath it.
 */
export function useUnsavedWork(
  isUnsaved: boolean,
  { onDiscard, survivesReload = false, onBack }: Options = {},
): void {
  const navigation = useAppNavigation();
  const remount = use(RemountContext);
  useLeaveWarning(isUnsaved && !survivesReload);

  async function discards(): Promise<boolean> {
    if (!(await confirmDiscard())) return false;
    await onDiscard?.();
    return true;
  }

  usePreventRemove(isUnsaved || onBack !== undefined, async ({ data }) => {
    if (onBack) onBack();
    else if (await discards()) navigation.dispatch(data.action);
    // After a reload, React Navigation cannot undo a browser's Back. This puts the address right.
    else navigation.dispatch(CommonActions.setParams({}));
  });

  const mayLeave = useEffectEvent(async () => {
    if (!navigation.isFocused()) return true;
    if (!(await discards())) return false;
    // The page stays in the history, and must be empty when Back returns to it.
    remount();
    return true;
  });
  useEffect(() => {
    if (!isUnsaved) return undefined;
    const guard = (): Promise<boolean> => mayLeave();
    guards.add(guard);
    return () => void guards.delete(guard);
  }, [isUnsaved]);
}

/** For a move that leaves the page in front without removing it, as the sidebar's do. */
export async function leavePage(move: () => void): Promise<void> {
  for (const mayLeave of [...guards]) if (!(await mayLeave())) return;
  move();
}
