import { brandName, type Brand } from '@glassine/core/brand/brand';
import { brandContact, NO_CONTACT } from '@glassine/core/brand/contact';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import * as z from 'zod';
import { Group } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { Field } from '../../components/form/Field';
import { FormTextField } from '../../components/form/TextField';
import { SettingRow } from '../../components/rows/SettingRow';
import { Page } from '../../components/screen/Page';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useUnsavedWork } from '../../navigation/unsavedWork';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useProfile } from '../../state/accounts/useProfile';
import { useBrand, useSaveBrand } from '../../state/brand/useBrand';
import { useWatermark } from '../../state/watermarks/useWatermark';
import { BrandPreview } from './BrandPreview';
import { pickLogo } from './pickLogo';

const schema = z.object({ name: brandName, ...brandContact.shape });

type Words = z.output<typeof schema>;

const CONTACT_FIELDS = ['website', 'email', 'social'] as const;

/** Null is no logo, and undefined the one that is saved. */
type NewLogo = Brand['logo'] | undefined;

interface LogoChoice {
  newLogo: NewLogo;
  /** Set from the press until the picture has been read. It gives what `newLogo` then is. */
  reading: Promise<NewLogo | 'unreadable'> | undefined;
  choose(): void;
  remove(): void;
  /** Forgets this choice, unless another has been made since. */
  markSaved(logo: NewLogo): void;
}

function useLogoChoice(): LogoChoice {
  const { t } = useTranslation('brand');
  const [newLogo, setLogo] = useState<NewLogo>();
  const [reading, setReading] = useState<LogoChoice['reading']>();
  const latest = useRef(reading);

  function choose(): void {
    const read = pickLogo().then(
      (picked) => picked ?? newLogo,
      () => 'unreadable' as const,
    );
    latest.current = read;
    setReading(read);
    void read.then((logo) => {
      if (latest.current !== read) return;
      setReading(undefined);
      if (logo === 'unreadable') toast.error(t('unreadableLogo'));
      else setLogo(logo);
    });
  }

  return {
    newLogo,
    reading,
    choose,
    remove: () => setLogo(null),
    markSaved: (logo) => setLogo((present) => (present === logo ? undefined : present)),
  };
}

function WatermarkRow(): ReactNode {
  const { t } = useTranslation('brand', { keyPrefix: 'watermark' });
  const navigation = useAppNavigation();
  const { data } = useWatermark();
  return (
    <Field label={t('section')} hint={t('rowHint')}>
      <Group>
        <SettingRow
          icon="water-outline"
          label={t('title')}
          value={data?.kind === 'logo' ? t('kind.logo') : data?.text}
          onPress={() => navigation.navigate('Watermark')}
        />
      </Group>
    </Field>
  );
}

function ContactFields({ control }: { control: Control<Words> }): ReactNode {
  const { t } = useTranslation('brand', { keyPrefix: 'contact' });
  return (
    <Section title={t('title')}>
      <Stack gap="lg">
        <Text variant="detail" color="faint">
          {t('hint')}
        </Text>
        {CONTACT_FIELDS.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`${name}.label`)}
            placeholder={t(`${name}.example`)}
            inputMode={name === 'email' ? 'email' : 'url'}
            autoCapitalize="none"
            autoCorrect={false}
          />
        ))}
      </Stack>
    </Section>
  );
}

function BrandForm({ saved }: { saved: Brand }): ReactNode {
  const { t } = useTranslation(['brand', 'common']);
  const navigation = useAppNavigation();
  const { plan } = useProfile();
  const { mutateAsync } = useSaveBrand();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: saved.name, ...(saved.contact ?? NO_CONTACT) },
  });
  const { name, ...contact } = form.watch();
  const { newLogo, reading, choose, remove, markSaved } = useLogoChoice();
  const logo = newLogo === undefined ? saved.logo : newLogo;
  const isDirty = form.formState.isDirty || newLogo !== undefined || reading !== undefined;
  useUnsavedWork(isDirty);

  async function save(words: Words): Promise<void> {
    const { name, ...contact } = words;
    const typed = { ...form.getValues() };
    const chosen = await (reading ?? newLogo);
    if (chosen === 'unreadable') return;
    await mutateAsync({
      name,
      contact: { ...saved.contact, ...contact },
      logo: chosen === undefined ? saved.logo : chosen,
    });
    const typedSince = { ...form.getValues() };
    form.reset(words);
    for (const field of schema.keyof().options) {
      if (typedSince[field] !== typed[field])
        form.setValue(field, typedSince[field], { shouldDirty: true });
    }
    markSaved(chosen);
    toast.success(t('saved'));
  }

  return (
    <Page
      title={t('title')}
      footer={
        <Button
          label={t('common:save')}
          busy={form.formState.isSubmitting}
          disabled={!isDirty}
          onPress={() => form.handleSubmit(save)().catch(toast.error)}
        />
      }
    >
      {plan !== 'pro' && (
        <Banner
          icon="ribbon-outline"
          title={t('hiddenTitle')}
          message={t('hidden')}
          action={{ label: t('upgrade'), onPress: () => navigation.navigate('Plan') }}
        />
      )}
      <BrandPreview
        brand={{ name, logo, contact: brandContact.safeParse(contact).data ?? contact }}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        hint={t('intro')}
        placeholder={t('placeholder')}
        autoCapitalize="words"
      />
      <Field label={t('logo')} hint={t('logoHint')}>
        <Group>
          <SettingRow
            icon="image-outline"
            label={t(logo ? 'changeLogo' : 'chooseLogo')}
            trailing={reading && <ActivityIndicator aria-hidden />}
            onPress={choose}
          />
          {logo && !reading && (
            <SettingRow destructive icon="trash-outline" label={t('removeLogo')} onPress={remove} />
          )}
        </Group>
      </Field>
      <ContactFields control={form.control} />
      <WatermarkRow />
    </Page>
  );
}

export function BrandScreen(): ReactNode {
  const { t } = useTranslation('brand');
  const query = useBrand();
  if (query.data) return <BrandForm saved={query.data} />;
  return (
    <Page title={t('title')}>
      <Pending query={query} />
    </Page>
  );
}
