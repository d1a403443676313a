import { commentText } from '@glassine/core/activity/comments';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button } from '../../components/controls/Button';
import { errorMessage } from '../../components/feedback/errorMessage';
import { FormTextField } from '../../components/form/TextField';
import { Stack } from '../../components/Stack';
import { useLeaveWarning } from '../../navigation/unsavedWork';
import { onSignOut } from '../../state/accounts/wipes';
import { useReply } from '../../state/activity/comments';

const resolver = zodResolver(z.object({ text: commentText }));

/** A reply half written survives a swipe to the next photo. */
const drafts = new Map<string, string>();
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
  const { control, handleSubmit, reset, setError, getValues, watch, formState } = useForm({
    resolver,
    defaultValues: { text: drafts.get(draftKey) ?? '' },
  });
  useEffect(() => () => void drafts.set(draftKey, getValues('text')), [draftKey, getValues]);
  useLeaveWarning(watch('text') !== '');

  const send = handleSubmit(({ text }) =>
    reply(text).then(
      () => reset({ text: '' }),
      (error: unknown) => setError('text', { message: errorMessage(error) }),
    ),
  );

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
        busy={formState.isSubmitting}
        onPress={() => void send()}
        style={styles.send}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ send: { alignSelf: 'flex-end' } });
