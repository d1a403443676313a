import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import * as z from 'zod';
import { space } from '../../theme';
import { Button } from '../controls/Button';
import { Checkbox } from '../controls/Checkbox';
import { errorMessage } from '../feedback/errorMessage';
import { FormTextField } from '../form/TextField';
import { useSubmit } from '../form/useSubmit';
import { Stack } from '../Stack';
import { Text } from '../Text';
import type { Question } from './ask';
import { Overlay } from './Overlay';

interface Props {
  question: Question;
  /** The one that waits behind it. */
  next?: Question;
}

export function QuestionDialog({ question, next }: Props): ReactNode {
  const { t } = useTranslation();
  const { title, message, entry, option } = question;
  const [ticked, tick] = useState(true);
  const [answer, setAnswer] = useState<string | null>();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: entry?.initialValue ?? '' },
    resolver: zodResolver(z.object({ text: entry?.schema ?? z.string() })),
  });

  const cancel = (): void => setAnswer((given) => given ?? null);
  const sending = useSubmit(async (text: string, seed) => entry?.onSubmit?.(text, seed), {
    onSuccess: (_, text) => setAnswer(text),
    onError: (error) => setError('text', { message: errorMessage(error) }),
  });
  const submit = handleSubmit(({ text }) => sending.submit(text));
  const isOpen = answer === undefined;
  // Its sheet can close while it leaves, and the next in line must not ask again.
  const passOn = useEffectEvent(() => isOpen || question.answer(answer));
  useEffect(() => () => void passOn(), []);
  // A stray tap beside the dialog may cost a name, but not a paragraph.
  const dismiss = (): void =>
    entry?.input?.multiline && formState.isDirty
      ? setError('text', { message: t('discard.chooseFirst') })
      : cancel();

  return (
    <Overlay
      label={title}
      visible={isOpen}
      placement="center"
      dirty={formState.isDirty}
      onDismiss={dismiss}
      onClosed={() => question.answer(answer ?? null)}
      style={styles.dialog}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Stack gap="sm">
          <Text role="heading" aria-level={2} variant="section" numberOfLines={4}>
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
        </Stack>
        {option && (
          <Checkbox
            label={option.label}
            value={ticked}
            onChange={(value) => {
              tick(value);
              option.onChange(value);
            }}
          />
        )}
        {entry && (
          <FormTextField
            control={control}
            name="text"
            label={entry.label}
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
            onSubmitEditing={isOpen ? () => submit() : undefined}
            {...entry.input}
          />
        )}
        <Stack row gap="sm" style={styles.buttons}>
          <Button
            variant="secondary"
            label={question.cancelLabel ?? t('cancel')}
            onPress={cancel}
            style={styles.button}
          />
          <Button
            variant={question.destructive ? 'danger' : 'primary'}
            label={question.confirmLabel}
            busy={entry && sending.isPending}
            onPress={submit}
            style={styles.button}
          />
        </Stack>
      </ScrollView>
      {/* A save may have a question of its own, and cannot end before that is answered. */}
      {entry && sending.isPending && next && <QuestionDialog key={next.id} question={next} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: 400 },
  content: { gap: 20, padding: space.xl },
  buttons: { flexWrap: 'wrap-reverse' },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
