import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { OfflineBanner } from '../../components/feedback/Banner';
import { Page } from '../../components/screen/Page';
import { StartOverAlert } from '../accounts/StartOverAlert';
import { ActivityBell } from '../activity/ActivityBell';
import { HomeGalleries } from '../galleries/HomeGalleries';
import { useOpenRequestRows } from '../requests/useOpenRequestRows';
import { usePendingSignatureRows } from '../signatures/usePendingSignatureRows';
import { HomeInvitations } from '../team/HomeInvitations';

function WaitingOnClients(): ReactNode {
  const { t } = useTranslation('home');
  const rows = [...usePendingSignatureRows(), ...useOpenRequestRows()];
  if (rows.length === 0) return null;
  return (
    <Section title={t('waiting')}>
      <Group>{rows}</Group>
    </Section>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  return (
    <Page large fullWidth title={t('title')} actions={<ActivityBell />}>
      <StartOverAlert />
      <OfflineBanner message={t('offline')} />
      <HomeInvitations />
      <HomeGalleries />
      <WaitingOnClients />
    </Page>
  );
}
