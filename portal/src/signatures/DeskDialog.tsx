import { writeTexts } from '@glassine/core/signatures/formats/answers';
import type { Hand } from '@glassine/core/signatures/handwriting/hand';
import { utcOffsetAt } from '@glassine/core/signatures/dates';
import type { Field, Size } from '@glassine/core/signatures/formats/fields';
import type { PlacedAnswer } from '@glassine/core/signatures/formats/placedAnswers';
import type { Filled } from '@glassine/core/signatures/formats/submission';
import type { JSX } from 'preact';
import { letter } from '../pdf/letter';
import { FinishDialog } from './FinishDialog';
import { HandDialog } from './HandDialog';
import { TextDialog } from './TextDialog';
import type { Filling } from './useFilling';

/** What this signer is asked for, and where their answer goes: to the server, or to the app. */
export interface Occasion {
  /** Their own, in reading order. */
  fields: Field[];
  /** The sender's and earlier signers'. */
  answers: PlacedAnswer[];
  isInPerson?: boolean;
  onSign(filled: Filled): Promise<void>;
  declineDialog: JSX.Element;
  /** Shown in place of signing or declining. */
  obstacle?: JSX.Element;
}

interface Props {
  occasion: Occasion;
  filling: Filling;
  pageSizes: Size[];
}

export function DeskDialog({ occasion, filling, pageSizes }: Props): JSX.Element | null {
  const { fields, answers, isInPerson } = occasion;
  const { draft, change, step, open } = filling;
  const close = (): void => open(null);

  async function submit(hand: Hand): Promise<void> {
    const texts = await writeTexts(letter, fields, draft, pageSizes);
    const utcOffsetMinutes = utcOffsetAt(Date.now());
    await occasion.onSign({
      ...hand,
      ticked: draft.ticked,
      texts,
      utcOffsetMinutes,
      consent: true,
    });
  }

  if (!step) return null;
  if (step.name === 'text') {
    const { id } = step.field;
    const onValue = (value: string): void => change({ texts: { ...draft.texts, [id]: value } });
    return (
      <TextDialog
        field={step.field}
        value={draft.texts[id] ?? ''}
        onValue={onValue}
        onClose={close}
      />
    );
  }
  if (step.name === 'hand') {
    return (
      <HandDialog
        name={draft.typedName}
        onName={(typedName) => change({ typedName })}
        isInPerson={isInPerson}
        asksInitials={fields.some(({ kind }) => kind === 'initials')}
        onAdopt={(hand) => filling.adopt(hand, step.field)}
        onClose={close}
      />
    );
  }
  if (occasion.obstacle) return occasion.obstacle;
  if (step.name === 'decline') return occasion.declineDialog;
  const onChange = (): void => open({ name: 'hand' });
  return (
    draft.hand && (
      <FinishDialog
        hand={draft.hand}
        fields={fields}
        earlier={answers}
        isInPerson={isInPerson}
        entries={draft}
        onChange={onChange}
        onSign={submit}
        onClose={close}
      />
    )
  );
}
