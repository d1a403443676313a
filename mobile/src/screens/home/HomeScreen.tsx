import { useQueryClient } from '@tanstack/react-query';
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
import { Beginnings } from './Beginnings';
import { RecentPhotos } from './RecentPhotos';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const queryClient = useQueryClient();
  const waiting = [...usePendingSignatureRows(), ...useOpenRequestRows()];
  return (
    <Page
      large
      fullWidth
      title={t('title')}
      actions={<ActivityBell />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <StartOverAlert />
      <OfflineBanner message={t('offline')} />
      <HomeInvitations />
      <Beginnings isWaitingOnClients={waiting.length > 0} />
      <HomeGalleries />
      {waiting.length > 0 && (
        <Section title={t('waiting')}>
          <Group>{waiting}</Group>
        </Section>
      )}
      <RecentPhotos />
    </Page>
  );
}
