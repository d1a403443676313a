import { commentText } from '@glassine/core/activity/comments';
import type { FormSeed } from '@glassine/core/crypto/formSeed';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button } from '../../components/controls/Button';
import { errorMessage } from '../../components/feedback/errorMessage';
import { FormTextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Stack } from '../../components/Stack';
import { useLeaveWarning } from '../../navigation/unsavedWork';
import { onSignOut } from '../../state/accounts/wipes';
import { useReply } from '../../state/activity/comments';

const resolver = zodResolver(z.object({ text: commentText }));

/** A reply half written survives a swipe to the next photo. */
const drafts = new Map<string, { text: string; seed: FormSeed }>();
onSignOut(() => drafts.clear());

interface Props {
  gallery: Gallery;
  visitorId: string;
  photoId: string;
  name: string;
}

export function ReplyForm({ gallery, visitorId, photoId, name }: Props): ReactNode {
  const { t } = useTranslation('activity');
  const reply = useReply(gallery, { visitorId, photoId });
  const draftKey = visitorId + photoId;
  const draft = drafts.get(draftKey);
  const { control, handleSubmit, reset, setError, watch } = useForm({
    resolver,
    defaultValues: { text: draft?.text ?? '' },
  });
  const sending = useSubmit(reply, {
    seed: draft?.seed,
    resetOnSuccess: true,
    onSuccess() {
      drafts.delete(draftKey);
      reset({ text: '' });
    },
    onError: (error) => setError('text', { message: errorMessage(error) }),
  });

  const [text, { seed, error }] = [watch('text'), sending];
  useLeaveWarning(text !== '');
  const startAfresh = useEffectEvent(sending.reset);
  useEffect(() => {
    if (text) return void drafts.set(draftKey, { text, seed });
    drafts.delete(draftKey);
    // The one that seemed to fail may have arrived, and what is typed next must not replace it.
    if (error) startAfresh();
  }, [draftKey, text, seed, error]);

  return (
    <Stack gap="sm">
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('comments.replyTo', { name })}
      />
      <Button
        small
        label={t('comments.send')}
        busy={sending.isPending}
        onPress={handleSubmit((values) => sending.submit(values.text))}
        style={styles.send}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ send: { alignSelf: 'flex-end' } });
