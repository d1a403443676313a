import type { Standing } from '@glassine/core/api/contracts/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Banner, NoConnectionBanner } from '../../components/feedback/Banner';
import { Page } from '../../components/screen/Page';
import { formatDate } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { useServices } from '../../services/useServices';
import { useProfile } from '../../state/accounts/useProfile';
import { useSubscription } from '../../state/plan/useSubscription';
import { SmallPrint } from '../accounts/SmallPrint';
import { manageSubscription } from './manageSubscription';
import { Paywall } from './Paywall';
import { PlanSummary } from './PlanSummary';
import { ProCard } from './ProCard';

function describe({
  active,
  renews,
  activeUntil,
  store,
}: NonNullable<Standing['subscription']>): string {
  const future = renews ? 'renews' : 'ends';
  return i18n.t(`plan:standing.${active ? future : 'ended'}`, {
    date: formatDate(activeUntil),
    store: i18n.t(`plan:stores.${store}`),
  });
}

export function PlanScreen(): ReactNode {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const isPro = useProfile().plan === 'pro';
  const subscription = useSubscription();
  return (
    <Page title={t('title')}>
      <NoConnectionBanner />
      <ProCard message={subscription ? describe(subscription) : t('pitch')} />
      {!isPro && billing && <Paywall billing={billing} />}
      {!isPro && !billing && (
        <Banner
          icon="phone-portrait-outline"
          title={t('onPhone.title')}
          message={t('onPhone.message')}
        />
      )}
      <PlanSummary />
      {isPro && subscription && (
        <Button
          variant="secondary"
          label={t('manage')}
          onPress={() => manageSubscription(subscription.store)}
        />
      )}
      <SmallPrint />
    </Page>
  );
}
