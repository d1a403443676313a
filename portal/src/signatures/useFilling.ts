import {
  initialEntries,
  missingFields,
  withTick,
  type Entries,
} from '@glassine/core/signatures/formats/answers';
import type { Field } from '@glassine/core/signatures/formats/fields';
import type { Hand } from '@glassine/core/signatures/handwriting/hand';
import { useReducer, useState } from 'preact/hooks';
import { nextField, showField } from './guide';

export interface Draft extends Entries {
  typedName: string;
  hand: Hand | null;
}

export type DraftState = [draft: Draft, change: (changes: Partial<Draft>) => void];

export const useUnsavedDraft = (fields: Field[]): DraftState =>
  useReducer((draft: Draft, changes: Partial<Draft>) => ({ ...draft, ...changes }), {
    typedName: '',
    hand: null,
    ...initialEntries(fields),
  });

/** The dialog that is open. A signature asked for by no field leads on to signing. */
type Step =
  | { name: 'hand'; field?: Field }
  | { name: 'text'; field: Field }
  | { name: 'finish' }
  | { name: 'decline' };

export interface Filling {
  draft: Draft;
  change(changes: Partial<Draft>): void;
  step: Step | null;
  open(step: Step | null): void;
  /** The field that the signer was last led to, or chose. */
  current: Field | undefined;
  next: Field | undefined;
  /** The current field, while it is required and empty. */
  due: Field | undefined;
  /** Fills the field that is due, or goes to the next, or to signing when there is none. */
  goOn(): void;
  press(field: Field): void;
  adopt(hand: Hand, field: Field | undefined): void;
}

export function useFilling(fields: Field[], [draft, change]: DraftState): Filling {
  const [step, open] = useState<Step | null>(null);
  const [current, setCurrent] = useState<Field>();
  const next = nextField(fields, draft, current);
  const [due] = missingFields(current ? [current] : [], draft);

  function tick(field: Field, on = !draft.ticked.includes(field.id)): void {
    change({ ticked: withTick(draft.ticked, field, on, fields) });
  }

  function goOn(): void {
    if (due) return press(due);
    if (!next) return open(draft.hand ? { name: 'finish' } : { name: 'hand' });
    setCurrent(next);
    showField(next);
  }

  function press(field: Field): void {
    setCurrent(field);
    if (field.kind === 'text') open({ name: 'text', field });
    else if (field.kind === 'checkbox' || (draft.hand && field.kind !== 'name')) tick(field);
    else open({ name: 'hand', field });
  }

  function adopt(hand: Hand, field: Field | undefined): void {
    change({ hand });
    if (field && field.kind !== 'name') tick(field, true);
    open(field ? null : { name: 'finish' });
  }

  return { draft, change, step, open, current, next, due, goOn, press, adopt };
}
