import type { JSX } from 'preact';
import '../activity/SelectionBar.css';
import { useTileMode } from '../items/useTileMode';
import { Button } from '../kit/Button';
import { hiding as text } from '#words/audiences';
import { common } from '#words/common';
import { ForPhoto } from './HideButtons';

/** While it shows, a tile's only button hides it from guests. */
export function HidingBar({ onDone }: { onDone: () => void }): JSX.Element {
  const bar = useTileMode(ForPhoto, onDone);
  return (
    <section ref={bar} class="selection-bar mode-bar" aria-label={text.start} tabIndex={-1}>
      <p>{text.hint}</p>
      <Button onClick={onDone}>{common.done}</Button>
    </section>
  );
}
