import type { JSX } from 'preact';
import { chosenIds, limits } from '../choosing/chosen';
import { activity } from '#words/activity';
import { formatCount } from '#words/format';

/** Reads "9 of 12 chosen". */
export function ChosenCount(): JSX.Element {
  const { selectionMax } = limits.value;
  const chosen = chosenIds.value;
  const extra = chosen.size - (selectionMax ?? Infinity);
  return (
    <>
      <strong>{formatCount(chosen.size)}</strong>
      {extra > 0
        ? activity.selection.over(extra)
        : activity.selection.chosen(selectionMax, chosen.size)}
    </>
  );
}
