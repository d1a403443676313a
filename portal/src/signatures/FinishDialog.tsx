import type { Entries } from '@glassine/core/signatures/formats/answers';
import type { Field } from '@glassine/core/signatures/formats/fields';
import type { PlacedAnswer } from '@glassine/core/signatures/formats/placedAnswers';
import type { Hand } from '@glassine/core/signatures/handwriting/hand';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Choice } from '../kit/Choice';
import { Dialog } from '../kit/Dialog';
import { Form } from '../kit/Form';
import { Notice } from '../kit/Notice';
import { useAction } from '../kit/useAction';
import { signatures } from '#words/signatures';
import { AnswerList, EarlierAnswers } from './AnswersInWords';
import { InkPicture } from './InkPicture';

const text = signatures.finish;

interface Props {
  hand: Hand;
  fields: Field[];
  entries: Entries;
  earlier: PlacedAnswer[];
  isInPerson?: boolean;
  onChange: () => void;
  onSign: (hand: Hand) => Promise<void>;
  onClose: () => void;
}

export function FinishDialog({
  hand,
  fields,
  entries,
  earlier,
  isInPerson,
  onChange,
  onSign,
  onClose,
}: Props): JSX.Element {
  const [consents, setConsents] = useState(false);
  const [hasTried, setTried] = useState(false);
  const signing = useAction(onSign);
  const problem = hasTried && !consents ? text.consentNeeded : signing.error;

  function submit(): void {
    setTried(true);
    if (consents) signing.run(hand);
  }

  return (
    <Dialog guarded title={text.title} onClose={onClose}>
      <Form onSubmit={submit}>
        <EarlierAnswers answers={earlier} />
        <AnswerList fields={fields} entries={entries} />
        <div class="sign-paper sign-sample">
          <InkPicture ink={hand.signature} label={signatures.verify.signatureOf(hand.name.text)} />
          <Button variant="plain" onClick={onChange}>
            {text.change}
          </Button>
        </div>
        <Choice checked={consents} onChange={setConsents} detail={text.consentDetail}>
          {text.consent}
        </Choice>
        <p class="detail">{isInPerson ? text.recordedInPerson : text.recorded}</p>
        {problem && <Notice tone="danger">{problem}</Notice>}
        <Button wide type="submit" busy={signing.busy}>
          {text.submit}
        </Button>
      </Form>
    </Dialog>
  );
}
