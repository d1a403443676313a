import {
  BLANK_CLIENT,
  MOST_PEOPLE,
  clientDetails,
  type Client,
  type ClientDetails,
} from '@glassine/core/clients/client';
import { createClient, editClient } from '@glassine/core/clients/editClients';
import { isoDay } from '@glassine/core/days';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useController, useFieldArray, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/content/IconTile';
import { Button } from '../../../components/controls/Button';
import { DatePicker } from '../../../components/controls/DatePicker';
import { TextButton } from '../../../components/controls/TextButton';
import { toast } from '../../../components/feedback/toast';
import { Field } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/TextField';
import { useSubmit } from '../../../components/form/useSubmit';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { emailInput } from '../../accounts/emailInput';

const NOBODY = { name: '', email: '', phone: '' };
/** Stands for a date that was only half typed, which the form then refuses. */
const NO_DAY = '';

interface FieldProps {
  control: Control<ClientDetails>;
}

function ShootDateField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'form' });
  const { field, fieldState } = useController({ control, name: 'shootDate' });
  return (
    <Field label={t('shootDate')} error={fieldState.error?.message}>
      <Stack row wrap gap="lg">
        <DatePicker
          label={t('shootDate')}
          placeholder={t('pickDate')}
          value={field.value ? dayjs(field.value).toDate() : undefined}
          onChange={(day) => field.onChange(isoDay(day))}
          onNoDay={(isBlank) => field.onChange(isBlank ? null : NO_DAY)}
        />
        {field.value ? (
          <TextButton small label={t('clearDate')} onPress={() => field.onChange(null)} />
        ) : null}
      </Stack>
    </Field>
  );
}

function PeopleFields({ control }: FieldProps): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'form' });
  const { fields, append, remove } = useFieldArray({ control, name: 'people' });
  return (
    <>
      {fields.map(({ id }, at) => (
        <Stack key={id} role="group" aria-label={t('person', { number: at + 1 })}>
          <Stack row style={styles.heading}>
            <Text variant="headline">{t('person', { number: at + 1 })}</Text>
            <TextButton
              small
              label={t('remove')}
              aria-label={t('removePerson', { number: at + 1 })}
              onPress={() => remove(at)}
            />
          </Stack>
          <FormTextField
            control={control}
            name={`people.${at}.name`}
            label={t('personName')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <Stack row wrap style={styles.pair}>
            <View style={styles.half}>
              <FormTextField
                {...emailInput}
                control={control}
                name={`people.${at}.email`}
                label={t('email')}
                autoComplete="off"
              />
            </View>
            <View style={styles.half}>
              <FormTextField
                control={control}
                name={`people.${at}.phone`}
                label={t('phone')}
                inputMode="tel"
                autoComplete="off"
              />
            </View>
          </Stack>
        </Stack>
      ))}
      {fields.length < MOST_PEOPLE && (
        <Button
          small
          variant="secondary"
          icon="add"
          label={t('addPerson')}
          style={styles.add}
          onPress={() => append(NOBODY)}
        />
      )}
    </>
  );
}

/** Only what the person changed, so that saving undoes nothing that a teammate has changed since. */
const changesTo = (before: ClientDetails, after: ClientDetails): Partial<ClientDetails> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[name as keyof ClientDetails]),
    ),
  );

interface Props {
  open: OpenWorkspace;
  /** Without one, the sheet makes a new client. */
  client?: Client;
  onCreated?(id: string): void;
  onClosed(): void;
}

export function ClientSheet({ open, client, onCreated, onClosed }: Props): ReactNode {
  const { t } = useTranslation(['clients', 'common']);
  const closing = useClosing(onClosed);
  const [before] = useState(client ?? BLANK_CLIENT);
  const { name, people, shootDate, notes } = before;
  const { control, handleSubmit, formState } = useForm<ClientDetails>({
    resolver: zodResolver(clientDetails),
    defaultValues: { name, shootDate, notes, people: people.length > 0 ? people : [NOBODY] },
  });
  const saving = useSubmit(
    async (details: ClientDetails, seed) => {
      if (client) return editClient(open, client.id, changesTo(before, details));
      const id = await createClient(open, details, [], seed);
      onCreated?.(id);
    },
    { onSuccess: closing.onClose, onError: toast.error },
  );

  return (
    <Sheet
      {...closing}
      dirty={formState.isDirty && !saving.isPending && closing.visible}
      title={t(client ? 'form.edit' : 'create')}
      subtitle={t('form.promise')}
      leading={<IconTile icon="person-outline" />}
      footer={
        <Button
          label={t(client ? 'common:save' : 'form.submit')}
          busy={saving.isPending}
          onPress={handleSubmit(saving.submit)}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.nameExample')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <ShootDateField control={control} />
      <PeopleFields control={control} />
      <FormTextField multiline control={control} name="notes" label={t('form.notes')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingHorizontal: space.xs, paddingTop: space.sm },
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 200 },
  add: { alignSelf: 'flex-start' },
});
