import type { JSX } from 'preact';
import './ProgressBar.css';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: Props): JSX.Element {
  const percent = Math.min(100, value * 100);
  return (
    <div class="progress" role="progressbar" aria-label={label} aria-valuenow={Math.floor(percent)}>
      <div style={{ translate: `${percent - 100}%` }} />
    </div>
  );
}
