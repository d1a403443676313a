import { toBase64 } from '@glassine/core/bytes';
import { PICTURE_TYPE } from '@glassine/core/previews/sizes';
import {
  personForm,
  writePerson,
  type Person,
  type PersonForm,
} from '@glassine/core/signatures/inPerson/release';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card, Group } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { Checkbox } from '../../../components/controls/Checkbox';
import { IconButton } from '../../../components/controls/IconButton';
import { errorMessage } from '../../../components/feedback/errorMessage';
import { FieldNote } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/TextField';
import { useSubmit } from '../../../components/form/useSubmit';
import { SettingRow } from '../../../components/rows/SettingRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Stack } from '../../../components/Stack';
import { useServices } from '../../../services/useServices';
import { radius } from '../../../theme';
import { PlainImage } from '../../previews/PlainImage';
import { useLetterer } from '../pdf/useLetterer';

const PHOTO_SIDE = 96;
const BLANK: PersonForm = {
  isGuardian: false,
  minor: '',
  email: '',
  photo: null,
  photoConsent: false,
};
/** The keyboard is the owner's, and must neither offer their details nor learn this person's. */
const UNREMEMBERED = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
} as const;

function PhotoField({ form }: { form: UseFormReturn<PersonForm> }): ReactNode {
  const { t } = useTranslation('inPerson', { keyPrefix: 'photo' });
  const { takePhoto } = useServices();
  const [photo, consents] = form.watch(['photo', 'photoConsent']);

  function setPhoto(taken: string | null): void {
    form.setValue('photo', taken);
    form.setValue('photoConsent', false);
    form.clearErrors('photoConsent');
  }

  const taking = useMutation({
    mutationFn: (camera: ReturnType<typeof takePhoto>) => camera,
    onSuccess: (taken) => taken && typeof taken !== 'string' && setPhoto(toBase64(taken)),
    gcTime: 0,
  });
  const problem = taking.error ? 'unreadable' : taking.data;

  if (photo === null) {
    return (
      <Stack gap="sm">
        <Group>
          <SettingRow
            icon="camera-outline"
            label={t('add')}
            hint={t('hint')}
            onPress={() => taking.mutate(takePhoto())}
          />
        </Group>
        <FieldNote error={typeof problem === 'string' ? t(problem) : undefined} />
      </Stack>
    );
  }
  return (
    <Card>
      <Stack row style={styles.taken}>
        <View role="img" aria-label={t('label')} style={styles.photo}>
          <PlainImage url={`data:${PICTURE_TYPE};base64,${photo}`} />
        </View>
        <IconButton icon="trash-outline" label={t('remove')} onPress={() => setPhoto(null)} />
      </Stack>
      <Checkbox
        label={t('consent')}
        value={consents}
        onChange={(on) =>
          form.setValue('photoConsent', on, { shouldValidate: form.formState.isSubmitted })
        }
      />
      <FieldNote error={form.formState.errors.photoConsent?.message} />
    </Card>
  );
}

/** Takes the place of the emailed code. Nothing in it is needed, and nothing in it is verified. */
export function PersonStep({ onDone }: { onDone(person: Person): void }): ReactNode {
  const { t } = useTranslation('inPerson', { keyPrefix: 'person' });
  const form = useForm({ resolver: zodResolver(personForm), defaultValues: BLANK });
  const { letter, workshop } = useLetterer();
  const isGuardian = form.watch('isGuardian');
  const writing = useSubmit((given: PersonForm) => writePerson(letter, given), {
    resetOnSuccess: true,
    onSuccess(person) {
      Keyboard.dismiss();
      onDone(person);
    },
  });

  return (
    <>
      <Group>
        <SwitchRow
          icon="people-outline"
          label={t('guardian')}
          hint={t('guardianHint')}
          value={isGuardian}
          onChange={(on) => form.setValue('isGuardian', on)}
        />
      </Group>
      {isGuardian && (
        <FormTextField
          {...UNREMEMBERED}
          control={form.control}
          name="minor"
          label={t('minor')}
          hint={t('minorHint')}
          autoCapitalize="words"
        />
      )}
      <FormTextField
        {...UNREMEMBERED}
        control={form.control}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        inputMode="email"
        autoCapitalize="none"
      />
      <PhotoField form={form} />
      <FieldNote error={writing.error ? errorMessage(writing.error) : undefined} />
      <Button
        label={t('read')}
        busy={writing.isPending}
        onPress={() => void form.handleSubmit(writing.submit)()}
      />
      {workshop}
    </>
  );
}

const styles = StyleSheet.create({
  taken: { justifyContent: 'space-between', alignItems: 'flex-start' },
  photo: { width: PHOTO_SIDE, height: PHOTO_SIDE, borderRadius: radius.tile, overflow: 'hidden' },
});
