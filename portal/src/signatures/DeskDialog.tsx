import { writeTexts } from '@glassine/core/signatures/formats/answers';
import type { Hand } from '@glassine/core/signatures/handwriting/hand';
import { utcOffsetAt } from '@glassine/core/signatures/dates';
import type { Size } from '@glassine/core/signatures/formats/fields';
import { decline, sign, type Answer, type Signing } from '@glassine/core/signatures/signerVisit';
import type { JSX } from 'preact';
import { previewing, viewingAsClient } from '../activity/preview';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { senderOf } from '../link/useLink';
import { signatures as text } from '../locales/en/signatures';
import { letter } from '../pdf/letter';
import { DeclineDialog } from './DeclineDialog';
import { FinishDialog } from './FinishDialog';
import { HandDialog } from './HandDialog';
import { TextDialog } from './TextDialog';
import type { Filling } from './useFilling';

interface Props {
  signing: Signing;
  filling: Filling;
  pageSizes: Size[];
  send: (answer: Answer) => Promise<void>;
}

function PreviewDialog({ onClose }: { onClose: () => void }): JSX.Element {
  const { title, body, carryOn } = text.preview;
  const footer = (
    <Button wide onClick={() => (viewingAsClient.value = true)}>
      {carryOn}
    </Button>
  );
  return <Dialog title={title} description={body} onClose={onClose} footer={footer} />;
}

export function DeskDialog({ signing, filling, pageSizes, send }: Props): JSX.Element | null {
  const { draft, change, step, open } = filling;
  const sender = senderOf(signing.link);
  const close = (): void => open(null);

  async function submit(hand: Hand): Promise<void> {
    const texts = await writeTexts(letter, signing.fields, draft, pageSizes);
    const utcOffsetMinutes = utcOffsetAt(Date.now());
    await send(() =>
      sign(signing, { ...hand, ticked: draft.ticked, texts, utcOffsetMinutes, consent: true }),
    );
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
        asksInitials={signing.fields.some(({ kind }) => kind === 'initials')}
        onAdopt={(hand) => filling.adopt(hand, step.field)}
        onClose={close}
      />
    );
  }
  if (previewing.value) return <PreviewDialog onClose={close} />;
  if (step.name === 'decline') {
    const onDecline = (reason: string): Promise<void> => send(() => decline(signing, reason));
    return <DeclineDialog sender={sender} onDecline={onDecline} onClose={close} />;
  }
  const onChange = (): void => open({ name: 'hand' });
  return (
    draft.hand && (
      <FinishDialog
        hand={draft.hand}
        fields={signing.fields}
        entries={draft}
        onChange={onChange}
        onSign={submit}
        onClose={close}
      />
    )
  );
}
