import {
  initialsOf,
  makeHand,
  signerName,
  type Hand,
} from '@glassine/core/signatures/handwriting/hand';
import { MAX_SIGNER_NAME_LENGTH } from '@glassine/core/rules/signatureLimits';
import { isSetInPrint, signatureFont } from '@glassine/core/signatures/handwriting/tracing';
import type { JSX } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Choice } from '../kit/Choice';
import { classes } from '../kit/classes';
import { Dialog } from '../kit/Dialog';
import { Field } from '../kit/Field';
import { Form } from '../kit/Form';
import { Notice } from '../kit/Notice';
import { useAction } from '../kit/useAction';
import { signatures } from '#words/signatures';
import { letter } from '../pdf/letter';
import { DrawingPad, type Drawing } from './DrawingPad';

const text = signatures.hand;
const MOST_INITIALS = 12;

interface Props {
  name: string;
  onName: (name: string) => void;
  asksInitials: boolean;
  /** The browser is someone else's, so it must neither offer nor remember a name. */
  isInPerson?: boolean;
  onAdopt: (hand: Hand) => void;
  onClose: () => void;
}

export function HandDialog({
  name,
  onName,
  asksInitials,
  isInPerson,
  onAdopt,
  onClose,
}: Props): JSX.Element {
  const drawing = useRef<Drawing>(null);
  const [method, setMethod] = useState<'draw' | 'type'>('draw');
  const [initials, setInitials] = useState<string>();
  const [isBlank, setBlank] = useState(false);

  const adopt = useAction(async () => {
    signerName.parse(name);
    const drawn = method === 'draw' ? (drawing.current?.trace() ?? null) : undefined;
    setBlank(drawn === null);
    if (drawn !== null) onAdopt(await makeHand(letter, { name, initials, drawn }));
  });

  return (
    <Dialog guarded title={text.title} onClose={onClose}>
      <Form onSubmit={adopt.run}>
        <Field
          label={text.name}
          value={name}
          onValue={onName}
          error={adopt.error}
          autocomplete={isInPerson ? 'off' : 'name'}
          maxLength={MAX_SIGNER_NAME_LENGTH}
          autofocus={!name}
        />
        {asksInitials && (
          <Field
            label={text.initials}
            value={initials ?? initialsOf(name)}
            onValue={setInitials}
            autocomplete="off"
            maxLength={MOST_INITIALS}
          />
        )}
        <div class="sign-methods" role="radiogroup" aria-label={text.method}>
          {(['draw', 'type'] as const).map((each) => (
            <Choice
              key={each}
              name="method"
              checked={method === each}
              onChange={() => setMethod(each)}
            >
              {text[each]}
            </Choice>
          ))}
        </div>
        {method === 'draw' ? (
          <DrawingPad drawing={drawing} />
        ) : (
          <div class="sign-paper sign-pad" aria-hidden>
            <p
              class={classes('sign-typed', isSetInPrint(name) && 'sign-printed')}
              dir="auto"
              style={{
                '--letters': name.length || 1,
                font: signatureFont(name, 'var(--size)/1.1'),
              }}
            >
              {name}
            </p>
          </div>
        )}
        {isBlank && method === 'draw' && <Notice tone="danger">{text.nothingDrawn}</Notice>}
        <Button wide type="submit" busy={adopt.busy}>
          {text.use}
        </Button>
      </Form>
    </Dialog>
  );
}
