import { nameVisitor, visitorLabel } from '@glassine/core/api/contracts/visitors';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Field } from '../kit/Field';
import { Form } from '../kit/Form';
import { useAction } from '../kit/useAction';
import { senderOf, useLink } from '../link/useLink';
import { requests } from '#words/requests';

const copy = requests.name;

interface Props {
  count: number;
  onNamed(): void;
  onClose(): void;
}

export function SenderDialog({ count, onNamed, onClose }: Props): JSX.Element {
  const link = useLink();
  const [name, setName] = useState('');
  const save = useAction(async () => {
    await link.api.call(nameVisitor, { body: { label: visitorLabel.parse(name) } });
    onNamed();
  });

  return (
    <Dialog guarded title={copy.title} description={copy.body(senderOf(link))} onClose={onClose}>
      <Form onSubmit={save.run}>
        <Field
          label={copy.label}
          value={name}
          onValue={setName}
          error={save.error}
          autofocus
          autocomplete="name"
        />
        <Button wide type="submit" busy={save.busy}>
          {copy.submit(count)}
        </Button>
      </Form>
    </Dialog>
  );
}
