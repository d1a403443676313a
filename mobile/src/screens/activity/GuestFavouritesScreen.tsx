import { listGuestFavourites } from '@glassine/core/api/contracts/activity';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { Screen } from '../../components/screen/Screen';
import { useScreenLayout } from '../../components/screen/screenLayout';
import { ScreenList } from '../../components/screen/ScreenList';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import type { ScreenProps } from '../../navigation/types';
import { ACTIVITY_KEY } from '../../state/activity/news';
import type { SentLink } from '../../state/sharing/useLinks';
import { useViewerList } from '../../state/viewer/tiles';
import { useRow, useScreenRow } from '../../state/workspaces/useRows';
import { useSavedRead } from '../../state/workspaces/useSavedRead';
import { space, useIsWide } from '../../theme';
import { PickedTile } from './PickedTile';
import type { ActivityParams } from './routes';
import { useOpenPhoto } from './useOpenPhoto';

interface Favourite {
  photoId: string;
  fileId: string;
  hearts: number;
}

function Favourites({ link: { id, workspaceId, firstTargetId } }: { link: SentLink }): ReactNode {
  const { t } = useTranslation('activity');
  const { side } = useScreenLayout();
  const savedRead = useSavedRead();
  const openPhoto = useOpenPhoto();
  const gallery = useRow('galleries', firstTargetId);
  const { list, showRow } = useViewerList<Favourite>();
  const query = useQuery({
    queryKey: [...ACTIVITY_KEY, firstTargetId, 'guestFavourites', id],
    queryFn: (context) =>
      savedRead(context, {
        subjectId: id,
        name: 'favourites',
        read: ({ api }) => api.call(listGuestFavourites, { params: { id } }),
      }),
  });
  const photos = query.data?.photos ?? [];
  const empty = <EmptyState icon="heart-outline" tone="heart" title={t('picks.noFavourites')} />;

  return (
    <ScreenList
      ref={list}
      data={photos}
      numColumns={useIsWide() ? 5 : 3}
      keyExtractor={({ photoId }) => photoId}
      contentContainerStyle={{ paddingHorizontal: side - space.xs }}
      ListEmptyComponent={query.data ? empty : <Pending query={query} />}
      renderItem={({ item: { photoId, fileId, hearts } }) => (
        <PickedTile
          workspaceId={workspaceId}
          photoId={photoId}
          fileId={fileId}
          hasComments={false}
          note={t('guests.hearts', { count: hearts })}
          onPress={() => gallery && openPhoto(gallery, { photos, photoId, onShow: showRow })}
        />
      )}
    />
  );
}

/** What one link's guests have hearted, the most hearted first. */
export function GuestFavouritesScreen({
  route,
}: ScreenProps<ActivityParams['GuestFavourites']>): ReactNode {
  const { t } = useTranslation('activity');
  const link = useScreenRow('links', route.params.id, 'link');
  return (
    <Screen title={t('guests.favourites')}>
      {link.data ? (
        <Favourites link={link.data} />
      ) : (
        <ScreenScroll>
          <Pending query={link} />
        </ScreenScroll>
      )}
    </Screen>
  );
}
