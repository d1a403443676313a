import { isApiError } from '@glassine/core/api/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { Page } from '../../components/screen/Page';
import type { ScreenProps } from '../../navigation/types';
import { useScreenRow } from '../../state/workspaces/useRows';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { LinkDetail } from './detail/LinkDetail';
import type { SharingParams } from './routes';

export function LinkScreen({ route }: ScreenProps<SharingParams['Link']>): ReactNode {
  const { t } = useTranslation('sharing');
  const hub = useWorkspaceHub();
  const query = useScreenRow('links', route.params.id, 'link');
  const link = query.data;
  const open = link && hub.open(link.workspaceId);

  function content(): ReactNode {
    if (link && open) return <LinkDetail key={link.id} open={open} link={link} />;
    if (isApiError(query.error, 'not_found'))
      return <EmptyState icon="unlink-outline" tone="muted" title={t('link.gone')} />;
    return <Pending query={query} />;
  }

  return (
    <Page title={t('link.title')} onRefresh={() => query.refetch()}>
      {content()}
    </Page>
  );
}
