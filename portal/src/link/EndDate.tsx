import { items as text } from '#words/items';
import { DAY } from '@glassine/core/clock';
import type { JSX } from 'preact';
import './EndDate.css';
import { useLink } from './useLink';

const NEAR_MS = 14 * DAY;

export const isNear = (expiresAt: number): boolean => expiresAt - Date.now() < NEAR_MS;

/** Heads a page whose link is about to end. A date further off is left to the small print. */
export function EndDate(): JSX.Element | null {
  const { expiresAt } = useLink();
  if (!expiresAt || !isNear(expiresAt)) return null;
  return <p class="end-date">{text.availableUntil(expiresAt)}</p>;
}
