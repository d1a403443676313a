import type { Field as PlacedField } from '@glassine/core/signatures/formats/fields';
import { MAX_TEXT_LENGTH } from '@glassine/core/rules/signatureLimits';
import type { JSX } from 'preact';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Field } from '../kit/Field';
import { Form } from '../kit/Form';
import { common } from '#words/common';
import { nameOfField } from './SignerField';

interface Props {
  field: PlacedField;
  value: string;
  onValue: (value: string) => void;
  onClose: () => void;
}

/** On a phone a field is far too small to type into where it lies. */
export function TextDialog({ field, value, onValue, onClose }: Props): JSX.Element {
  const name = nameOfField(field);
  return (
    <Dialog title={name} onClose={onClose}>
      <Form onSubmit={onClose}>
        <Field
          hideLabel
          autofocus
          autocomplete="off"
          label={name}
          value={value}
          onValue={onValue}
          maxLength={MAX_TEXT_LENGTH}
        />
        <Button wide type="submit">
          {common.done}
        </Button>
      </Form>
    </Dialog>
  );
}
