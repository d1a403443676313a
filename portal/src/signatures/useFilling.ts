import { missingFields, withTick } from '@glassine/core/signatures/formats/answers';
import type { Field } from '@glassine/core/signatures/formats/fields';
import type { Hand } from '@glassine/core/signatures/handwriting/hand';
import type { Signing } from '@glassine/core/signatures/signerVisit';
import { useState } from 'preact/hooks';
import { nextField, showField } from './guide';
import { useDraft, type Draft } from './useDraft';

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

export function useFilling({ link, fields }: Signing): Filling {
  const [draft, change] = useDraft(link);
  const [step, open] = useState<Step | null>(null);
  const [current, setCurrent] = useState<Field>();
  const next = nextField(fields, draft, current);
  const [due] = missingFields(current ? [current] : [], draft);

  function tick({ id }: Field, on = !draft.ticked.includes(id)): void {
    change({ ticked: withTick(draft.ticked, id, on) });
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
