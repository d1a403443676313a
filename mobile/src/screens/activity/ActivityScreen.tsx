import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { useGalleries } from '../../state/galleries/useGalleries';
import { useRequests } from '../../state/requests/queries';
import { useSignatureRequests } from '../../state/signatures/requests';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { PushBanner } from '../notifications/PushBanner';
import { Feed } from './Feed';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation('activity');
  const openTab = useOpenTab();
  const action = {
    label: t('empty.action'),
    onPress: () => openTab('Clients', { segment: 'galleries' }),
  };
  const lists = [useGalleries(), useRequests(), useSignatureRequests()];
  return (
    <Screen title={t('title')}>
      <Feed
        subjects={lists.flatMap<{ id: string; title: string }>(({ data }) => data ?? [])}
        scope={{}}
        header={<PushBanner />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.all')}
            action={action}
          />
        }
      />
    </Screen>
  );
}
