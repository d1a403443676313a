import { isApiError } from '@glassine/core/api/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { Page } from '../../components/screen/Page';
import type { ScreenProps } from '../../navigation/types';
import { useScreenRow } from '../../state/workspaces/useRows';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { GalleryView } from './GalleryView';
import type { GalleriesParams } from './routes';

export function GalleryScreen({
  route: { params },
}: ScreenProps<GalleriesParams['Gallery']>): ReactNode {
  const { t } = useTranslation('galleries');
  const hub = useWorkspaceHub();
  const query = useScreenRow('galleries', params.id, 'gallery');
  const gallery = query.data;
  const open = gallery && hub.open(gallery.workspaceId);
  if (gallery && open)
    return (
      <GalleryView
        key={gallery.id}
        open={open}
        gallery={gallery}
        tab={params.tab}
        sectionId={params.sectionId}
      />
    );

  return (
    <Page title={t('tabs.label')}>
      {isApiError(query.error, 'not_found') ? (
        <EmptyState icon="images-outline" tone="muted" title={t('gone')} />
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
}
