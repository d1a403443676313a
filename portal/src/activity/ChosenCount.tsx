import type { JSX } from 'preact';
import { activity } from '../locales/en/activity';
import { formatCount } from '../locales/format';
import { useChosen } from './useChosen';
import { useGallery } from './useGallery';

/** Reads "9 of 12 chosen". */
export function ChosenCount(): JSX.Element {
  const { selectionMax } = useGallery();
  const { chosen } = useChosen();
  const extra = chosen.size - (selectionMax ?? Infinity);
  return (
    <>
      <strong>{formatCount(chosen.size)}</strong>
      {extra > 0 ? activity.selection.over(extra) : activity.selection.chosen(selectionMax)}
    </>
  );
}
