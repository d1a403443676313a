import { MAX_REASON_LENGTH } from '@glassine/core/rules/signatureLimits';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { TextArea } from '../kit/Field';
import { Form } from '../kit/Form';
import { useAction } from '../kit/useAction';
import { signatures } from '#words/signatures';

const text = signatures.decline;

interface Props {
  sender: string;
  onDecline: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function DeclineDialog({ sender, onDecline, onClose }: Props): JSX.Element {
  const [reason, setReason] = useState('');
  const declining = useAction(onDecline);
  return (
    <Dialog
      guarded={reason !== ''}
      title={text.title}
      description={text.body(sender)}
      onClose={onClose}
    >
      <Form onSubmit={() => declining.run(reason)}>
        <TextArea
          label={text.reason}
          hint={text.reasonHint}
          value={reason}
          onValue={setReason}
          error={declining.error}
          maxLength={MAX_REASON_LENGTH}
        />
        <Button wide type="submit" variant="danger" busy={declining.busy}>
          {text.submit}
        </Button>
      </Form>
    </Dialog>
  );
}
