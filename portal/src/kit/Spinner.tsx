import type { JSX } from 'preact';
import './Spinner.css';

/** Without a label it is decoration, for a control that already says it is busy. */
export function Spinner({ label }: { label?: string }): JSX.Element {
  return <span class="spinner" role={label ? 'progressbar' : undefined} aria-label={label} />;
}
