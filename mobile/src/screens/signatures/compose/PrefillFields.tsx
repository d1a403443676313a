import { dayOf, localDate } from '@glassine/core/signatures/dates';
import { prefillQuestions, type PrefillQuestion } from '@glassine/core/signatures/prefill';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { DatePicker } from '../../../components/controls/DatePicker';
import { IconButton } from '../../../components/controls/IconButton';
import { toast } from '../../../components/feedback/toast';
import { Field } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { Stack } from '../../../components/Stack';
import type { LayoutEditor } from './useLayoutEditor';

interface QuestionProps {
  question: PrefillQuestion;
  label: string;
  error: string | undefined;
  onChange(typed: string): void;
}

/** Starts empty, so that no contract goes out with today's date by oversight. */
function DateQuestion({ question, label, error, onChange }: QuestionProps): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'prefill' });
  const day = dayOf(question.typed);
  return (
    <Field label={label} error={error}>
      {day ? (
        <Stack row gap="sm">
          <Stack grow>
            <DatePicker
              label={label}
              value={day}
              onChange={(chosen) => onChange(localDate(chosen.getTime()))}
            />
          </Stack>
          {!question.required && (
            <IconButton icon="close" label={t('clear', { label })} onPress={() => onChange('')} />
          )}
        </Stack>
      ) : (
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={t('chooseDate')}
          aria-label={`${label}, ${t('chooseDate')}`}
          onPress={() => onChange(localDate(Date.now()))}
        />
      )}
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
