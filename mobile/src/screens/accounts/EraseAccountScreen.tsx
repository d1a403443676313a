import { email as emailRule } from '@glassine/core/api/contracts/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Group } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { FormTextField } from '../../components/form/TextField';
import { Row } from '../../components/rows/Row';
import { Page } from '../../components/screen/Page';
import { useProfile } from '../../state/accounts/useProfile';
import { useSession } from '../../state/accounts/useSession';
import { useSubscription } from '../../state/plan/useSubscription';
import { ExportFirst } from '../exporting/ExportFirst';
import { manageSubscription } from '../plan/manageSubscription';
import { emailInput } from './emailInput';
import { useAfterPrompt } from './unlock/useAfterPrompt';

/** Only the store can stop a subscription. */
function BillingGoesOn(): ReactNode {
  const { t } = useTranslation(['accounts', 'plan']);
  const store = useSubscription()?.store;
  return (
    <Banner
      tone="warning"
      icon="card-outline"
      message={t('deletion.billing')}
      action={store && { label: t('plan:manage'), onPress: () => manageSubscription(store) }}
    />
  );
}

export function EraseAccountScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  const session = useSession();
  const { email, plan } = useProfile();
  const afterPrompt = useAfterPrompt();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ typed: emailRule.refine((typed) => typed === email, t('deletion.mismatch')) }),
    ),
    defaultValues: { typed: '' },
  });
  const submit = handleSubmit(() =>
    afterPrompt.mutate(() => session.deleteAccount().then(() => toast.success(t('deletion.done')))),
  );

  return (
    <Page
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.action')}
          busy={afterPrompt.isPending}
          onPress={submit}
        />
      }
    >
      {plan === 'pro' && <BillingGoesOn />}
      <ExportFirst />
      <Group>
        <Row
          tone="danger"
          icon="images-outline"
          title={t('deletion.files')}
          subtitle={t('deletion.filesHint')}
        />
        <Row
          tone="danger"
          icon="link-outline"
          title={t('deletion.links')}
          subtitle={t('deletion.linksHint')}
        />
        <Row
          tone="danger"
          icon="people-outline"
          title={t('deletion.team')}
          subtitle={t('deletion.teamHint')}
        />
      </Group>
      <FormTextField
        {...emailInput}
        control={control}
        name="typed"
        label={t('deletion.label')}
        hint={email}
        autoComplete="off"
      />
    </Page>
  );
}
