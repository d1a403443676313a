import { commentText } from '@glassine/core/activity/comments';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { FileItem } from '@glassine/core/library/item';
import type { Mark } from '@glassine/core/review/marks';
import type { Readers } from '@glassine/core/review/threads';
import { zodResolver } from '@hookform/resolvers/zod';
import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { errorMessage } from '../../components/feedback/errorMessage';
import { FormTextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Stack } from '../../components/Stack';
import { useLeaveWarning } from '../../navigation/unsavedWork';
import { useVault } from '../../state/accounts/useAccount';
import { useReply } from '../../state/activity/comments';
import {
  forgetReplyDraft,
  keepReplyDraft,
  replyDraft,
  useReplyDraftsLoaded,
} from '../../state/activity/replyDrafts';
import { space } from '../../theme';
import { ShowEndContext } from '../viewer/controls/DockedPanel';
import { matchesTile, presentationOf } from '../viewer/presentation';
import { useStage } from '../viewer/stageContext';

const resolver = zodResolver(z.object({ text: commentText }));

interface MarkProps {
  draftKey: string;
  mark: Mark | null;
  onMark(mark: Mark | null): void;
}

function MarkButton({
  draftKey: id,
  mark,
  onMark,
  onPlaced,
}: MarkProps & { onPlaced(): void }): ReactNode {
  const { t } = useTranslation('review', { keyPrefix: 'marks' });
  const { request, ask } = useStage().marking;
  const isIdle = !mark && request?.id !== id;
  useEffect(() => () => ask(null), [ask]);

  function onDone(): void {
    ask(null);
    onPlaced();
  }

  function toggle(): void {
    Keyboard.dismiss();
    onMark(null);
    ask(isIdle ? { id, onChange: onMark, onDone } : null);
  }

  return (
    <Button
      small
      variant="plain"
      icon={isIdle ? 'location-outline' : 'close'}
      label={t(isIdle ? 'add' : mark ? 'remove' : 'cancel')}
      onPress={toggle}
    />
  );
}

interface Props extends MarkProps {
  gallery: Gallery;
  photoId: string;
  file: FileItem;
  readers: Readers;
  /** The number that its pin would have. */
  pin: number;
  /** It would start its thread, and stays folded away until it is asked for. */
  isFirst: boolean;
  label: string;
  sendLabel: string;
}

export function ReplyForm(props: Props): ReactNode {
  return useReplyDraftsLoaded(useVault()) && <LoadedReplyForm {...props} />;
}

function LoadedReplyForm(props: Props): ReactNode {
  const { gallery, photoId, file, readers, draftKey, label, mark, onMark } = props;
  const reply = useReply(gallery, { ...readers, photoId, versionId: file.id }, mark, props.pin);
  const vault = useVault();
  const draft = replyDraft(draftKey);
  const [hadDraft] = useState(Boolean(draft ?? mark));
  const [isAskedFor, setAskedFor] = useState(false);
  const { control, formState, handleSubmit, reset, setError, setFocus, watch } = useForm({
    resolver,
    defaultValues: { text: draft?.text ?? '' },
  });
  const sending = useSubmit(reply, {
    seed: draft?.seed,
    resetOnSuccess: true,
    onSuccess() {
      forgetReplyDraft(vault, draftKey);
      reset({ text: '' });
      onMark(null);
    },
    onError: (error) => setError('text', { message: errorMessage(error) }),
  });

  const [text, { seed, error }] = [watch('text'), sending];
  useLeaveWarning(text !== '');
  const startAfresh = useEffectEvent(sending.reset);
  useEffect(() => {
    if (text) return keepReplyDraft(vault, draftKey, { text, seed });
    forgetReplyDraft(vault, draftKey);
    // The one that seemed to fail may have arrived, and what is typed next must not replace it.
    if (error) startAfresh();
  }, [vault, draftKey, text, seed, error]);

  const form = useRef<View>(null);
  const showEnd = use(ShowEndContext);
  const hasError = formState.errors.text !== undefined;
  // An error under the field pushes the button down, perhaps out of the panel.
  function keepButtonInView(): void {
    if (hasError && form.current) showEnd?.(form.current);
  }

  if (props.isFirst && !isAskedFor && !hadDraft)
    return (
      <Stack row style={styles.folded}>
        <TextButton small label={label} onPress={() => setAskedFor(true)} />
      </Stack>
    );
  return (
    <View ref={form} onLayout={keepButtonInView} style={styles.form}>
      <FormTextField multiline control={control} name="text" label={label} autoFocus={isAskedFor} />
      <Stack row wrap gap="sm">
        {presentationOf(file) === 'photo' && matchesTile(file) && (
          <MarkButton {...{ draftKey, mark, onMark }} onPlaced={() => setFocus('text')} />
        )}
        <Button
          small
          label={props.sendLabel}
          busy={sending.isPending}
          onPress={handleSubmit((values) => sending.submit(values.text))}
          style={styles.send}
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm },
  send: { marginLeft: 'auto' },
  folded: { paddingVertical: space.xs },
});
