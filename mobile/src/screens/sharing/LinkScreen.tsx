import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { Page } from '../../components/screen/Page';
import type { ScreenProps } from '../../navigation/types';
import { useLinks } from '../../state/sharing/useLinks';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { LinkDetail } from './detail/LinkDetail';
import type { SharingParams } from './routes';

export function LinkScreen({ route }: ScreenProps<SharingParams['Link']>): ReactNode {
  const { t } = useTranslation('sharing');
  const hub = useWorkspaceHub();
  const query = useLinks();
  const link = query.data?.find(({ id }) => id === route.params.id);
  const open = link && hub.open(link.workspaceId);

  function content(): ReactNode {
    if (link && open) return <LinkDetail key={link.id} open={open} link={link} />;
    if (query.data && !query.isFetching)
      return <EmptyState icon="unlink-outline" tone="muted" title={t('link.gone')} />;
    return <Pending query={query} />;
  }

  return (
    <Page title={t('link.title')} onRefresh={() => query.refetch({ throwOnError: true })}>
      {content()}
    </Page>
  );
}
