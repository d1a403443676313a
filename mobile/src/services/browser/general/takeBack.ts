import type { TakeBack } from '../../types/general';

const currentStep = (): number | undefined => (history.state as { step?: number } | null)?.step;

/**
 * Only Chromium lets a page refuse Back, so the step is undone before the navigator hears of it.
 * Browsers say neither how far they went nor who asked. To know both, this numbers the history's
 * entries and notes the navigator's own steps, so call it before the navigator starts.
 */
export function createTakeBack(): TakeBack {
  const takers = new Set<() => void>();
  let shownStep = currentStep() ?? 0;
  let navigatorsGoal: number | undefined;

  const { pushState, replaceState, go } = history;
  history.pushState = (state, ...rest): void =>
    pushState.call(history, { ...state, step: ++shownStep }, ...rest);
  history.replaceState = (state, ...rest): void =>
    replaceState.call(history, { ...state, step: shownStep }, ...rest);
  history.go = (steps = 0): void => {
    navigatorsGoal = shownStep + steps;
    go.call(history, steps);
  };

  function onStep(event: PopStateEvent): void {
    // An entry with no number is a new one, from typing a # into the address.
    const step = currentStep();
    if (step === undefined || step === navigatorsGoal || takers.size === 0) {
      shownStep = step ?? shownStep + 1;
      navigatorsGoal = undefined;
      return;
    }
    event.stopImmediatePropagation();
    if (step === shownStep) [...takers].forEach((onBack) => onBack());
    else go.call(history, shownStep - step);
  }
  addEventListener('popstate', onStep);

  return (onBack) => {
    takers.add(onBack);
    return () => void takers.delete(onBack);
  };
}
