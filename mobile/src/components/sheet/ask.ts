import type { FormSeed } from '@glassine/core/crypto/formSeed';
import type { TextInputProps } from 'react-native';
import type { core } from 'zod';
import { i18n } from '../../locales/i18n';
import { createSharedList } from './sharedList';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** A box that starts ticked. */
  option?: { label: string; onChange(ticked: boolean): void };
}

interface Entry {
  label: string;
  initialValue?: string;
  /** Checks and tidies what was typed. */
  schema?: core.$ZodType<string, string>;
  input?: Omit<TextInputProps, 'style'>;
  /** Runs with the dialog still open. If it throws, the error shows there and the text is kept. */
  onSubmit?(value: string, seed: FormSeed): unknown;
}

export interface Question extends Confirmation {
  id: number;
  entry?: Entry;
  /** Null when the person cancels. */
  answer(value: string | null): void;
}

export const questions = createSharedList<Question>();
let asked = 0;

function ask(confirmation: Confirmation, entry?: Entry): Promise<string | null> {
  return new Promise((resolve) => {
    const remove = questions.add({
      ...confirmation,
      id: ++asked,
      entry,
      answer(value) {
        remove();
        resolve(value);
      },
    });
  });
}

export async function confirm(confirmation: Confirmation): Promise<boolean> {
  return (await ask(confirmation)) !== null;
}

/** Asks for one piece of text. Null when the person cancels. */
export function prompt(options: Confirmation & Entry): Promise<string | null> {
  return ask(options, options);
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    destructive: true,
  });
}

export function cancelQuestions(): void {
  questions.entries().forEach((question) => question.answer(null));
}
