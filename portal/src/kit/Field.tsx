import type { InputHTMLAttributes, JSX, TextareaHTMLAttributes } from 'preact';
import { useId } from 'preact/hooks';
import './Field.css';

interface Shared {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  value: string;
  onValue: (value: string) => void;
}

interface Control {
  id: string;
  class: string;
  value: string;
  dir: 'auto';
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
  onInput: (event: { currentTarget: { value: string } }) => void;
}

function Labelled(props: Shared & { children: (control: Control) => JSX.Element }): JSX.Element {
  const { label, hideLabel, hint, error, value, onValue, children } = props;
  const id = useId();
  const noteId = `${id}-note`;
  return (
    <div class="field">
      <label for={id} class={hideLabel ? 'visually-hidden' : 'field-label'}>
        {label}
      </label>
      {children({
        id,
        class: 'field-control',
        value,
        dir: 'auto',
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? noteId : undefined,
        onInput: (event) => onValue(event.currentTarget.value),
      })}
      {error && (
        <p id={noteId} class="field-error" role="alert">
          {error}
        </p>
      )}
      {!error && hint && (
        <p id={noteId} class="detail">
          {hint}
        </p>
      )}
    </div>
  );
}

export type FieldProps = Shared & Omit<InputHTMLAttributes<HTMLInputElement>, keyof Shared>;

export function Field(props: FieldProps): JSX.Element {
  const { label, hideLabel, hint, error, value, onValue, ...input } = props;
  return <Labelled {...props}>{(control) => <input {...control} {...input} />}</Labelled>;
}

export function TextArea(
  props: Shared & Omit<TextareaHTMLAttributes<HTMLTextAreaElement>, keyof Shared>,
): JSX.Element {
  const { label, hideLabel, hint, error, value, onValue, ...area } = props;
  return (
    <Labelled {...props}>{(control) => <textarea rows={3} {...control} {...area} />}</Labelled>
  );
}
