import { CODE_LENGTH } from '@glassine/core/rules/codeLength';
import type { JSX } from 'preact';
import { Field, type FieldProps } from './Field';

interface Props extends FieldProps {
  /** Called when the last digit is typed, pasted or filled in from a message. */
  onComplete: (code: string) => void;
}

/** One field rather than six boxes, so that pasting, autofill and screen readers all work. */
export function CodeInput({ onComplete, ...field }: Props): JSX.Element {
  function keepDigits({ currentTarget: input }: { currentTarget: HTMLInputElement }): void {
    const code = input.value.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    input.value = code;
    field.onValue(code);
    if (code.length === CODE_LENGTH && code !== field.value) onComplete(code);
  }

  return <Field {...field} inputMode="numeric" autocomplete="one-time-code" onInput={keepDigits} />;
}
