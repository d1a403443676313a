import type { JSX } from 'preact';
import { activity } from '../locales/en/activity';
import { formatCount } from '../locales/format';
import { useChosen } from './useChosen';
import { useGallery } from './useGallery';

/** Reads "9 of 12 chosen". */
export function ChosenCount(): JSX.Element {
  const { selectionMax } = useGallery();
  const { chosen } = useChosen();
  return (
    <>
      <strong>{formatCount(chosen.size)}</strong>
      {activity.selection.chosen(selectionMax)}
    </>
  );
}
