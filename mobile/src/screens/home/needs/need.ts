import type { Dismissible } from '@glassine/core/clients/needs';
import type { ReactNode } from 'react';

/** Something that is waiting for the studio. To add a kind, list its hook in `NeedsYou`. */
export interface Need extends Dismissible {
  /** When it began to wait. Without this it comes first. */
  since?: number;
  /** A `NeedRow`, or a component that draws one. Only the few on screen are drawn. */
  row: ReactNode;
}

/** Undefined if none of them is known. */
export const earliest = (times: (number | null | undefined)[]): number | undefined =>
  times.flatMap((time) => time ?? []).sort((a, b) => a - b)[0];
