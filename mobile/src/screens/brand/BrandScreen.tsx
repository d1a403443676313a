import { brandName, type Brand } from '@glassine/core/brand/brand';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Group } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { Field } from '../../components/form/Field';
import { FormTextField } from '../../components/form/TextField';
import { SettingRow } from '../../components/rows/SettingRow';
import { Page } from '../../components/screen/Page';
import { confirmDiscard } from '../../components/sheet/ask';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useProfile } from '../../state/accounts/useProfile';
import { useBrand, useSaveBrand } from '../../state/brand/useBrand';
import { BrandPreview } from './BrandPreview';
import { pickLogo } from './pickLogo';

const schema = z.object({ name: brandName });

function BrandForm({ saved }: { saved: Brand }): ReactNode {
  const { t } = useTranslation(['brand', 'common']);
  const navigation = useAppNavigation();
  const { plan } = useProfile();
  const { mutateAsync, isPending } = useSaveBrand();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: saved.name } });
  const [newLogo, setLogo] = useState<Brand['logo']>();
  const logo = newLogo === undefined ? saved.logo : newLogo;
  const isDirty = form.formState.isDirty || newLogo !== undefined;

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  async function save({ name }: z.output<typeof schema>): Promise<void> {
    await mutateAsync({ name, logo });
    form.reset({ name });
    setLogo(undefined);
    toast.success(t('saved'));
  }

  const chooseLogo = (): Promise<void> =>
    pickLogo().then(
      (picked) => setLogo(picked ?? newLogo),
      () => toast.error(t('unreadableLogo')),
    );

  return (
    <Page
      title={t('title')}
      footer={
        <Button
          label={t('common:save')}
          busy={isPending}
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
      <BrandPreview brand={{ name: form.watch('name'), logo }} />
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
            onPress={chooseLogo}
          />
          {logo && (
            <SettingRow
              destructive
              icon="trash-outline"
              label={t('removeLogo')}
              onPress={() => setLogo(null)}
            />
          )}
        </Group>
      </Field>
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
