import { dayOf, localDate } from '@glassine/core/signatures/dates';
import { prefillQuestions, type PrefillQuestion } from '@glassine/core/signatures/prefill';
import { useEffect, useEffectEvent, useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePicker } from '../../../components/controls/DatePicker';
import { IconButton } from '../../../components/controls/IconButton';
import { toast } from '../../../components/feedback/toast';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { Stack } from '../../../components/Stack';
import type { LayoutEditor } from './useLayoutEditor';

/** A browser does not tell what was typed unless it is a day. */
const NO_DAY = '?';

interface QuestionProps {
  question: PrefillQuestion;
  label: string;
  error: string | undefined;
  onChange(typed: string): void;
}

/** Starts empty, so that no contract goes out with today's date by oversight. */
function DateQuestion({ question, label, error, onChange }: QuestionProps): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'prefill' });
  const [clearings, countClearing] = useReducer((count: number) => count + 1, 0);

  function clear(): void {
    onChange('');
    countClearing();
  }

  return (
    <Field label={label} error={error}>
      <Stack row gap="sm">
        <Stack grow>
          <DatePicker
            key={clearings}
            label={label}
            value={dayOf(question.typed)}
            placeholder={t('chooseDate')}
            onChange={(chosen) => onChange(localDate(chosen.getTime()))}
            onNoDay={(isBlank) => onChange(isBlank ? '' : NO_DAY)}
          />
        </Stack>
        {!question.required && question.typed !== '' && (
          <IconButton icon="close" label={t('clear', { label })} onPress={clear} />
        )}
      </Stack>
    </Field>
  );
}

/** The short form for the fields that the sender fills in. */
export function PrefillFields({
  editor: { form, values, fields },
}: {
  editor: LayoutEditor;
}): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'prefill' });
  const { submitCount } = form.formState;
  const questions = prefillQuestions(fields, values.prefill);
  const nameOf = (question: PrefillQuestion): string =>
    question.label || `${t(`formats.${question.format}`)} ${questions.indexOf(question) + 1}`;

  // The question may be scrolled out of sight.
  const tellWhatIsMissing = useEffectEvent(() => {
    const first = questions.find(({ error }) => error);
    if (first) toast.error(`${nameOf(first)}: ${first.error}`);
  });
  useEffect(() => {
    if (submitCount > 0) tellWhatIsMissing();
  }, [submitCount]);

  return questions.map((question) => {
    const { id, format, required } = question;
    const label = required ? nameOf(question) : t('optional', { label: nameOf(question) });
    const error = submitCount > 0 ? question.error : undefined;
    const onChange = (typed: string): void =>
      form.setValue(`prefill.${id}`, typed, { shouldDirty: true });
    if (format === 'date')
      return <DateQuestion key={id} {...{ question, label, error, onChange }} />;
    return (
      <TextField
        key={id}
        label={label}
        error={error}
        value={question.typed}
        onChangeText={onChange}
        {...(format === 'amount' && {
          placeholder: t('amountExample'),
          keyboardType: 'numbers-and-punctuation',
        })}
      />
    );
  });
}
