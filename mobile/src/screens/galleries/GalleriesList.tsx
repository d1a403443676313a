import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { galleryState, nameOrder } from '@glassine/core/clients/listing';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { chunks } from '@glassine/core/lists';
import { isAtLeast } from '@glassine/core/rules/roles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { Skeleton } from '../../components/feedback/Skeleton';
import { UnreadableRow } from '../../components/rows/UnreadableRow';
import { useScreenLayout } from '../../components/screen/screenLayout';
import { ScreenList } from '../../components/screen/ScreenList';
import { Stack } from '../../components/Stack';
import { useGalleries } from '../../state/galleries/useGalleries';
import { useUploadNewGallery } from '../../state/galleries/useGalleryUpload';
import { useNewGallery } from '../../state/galleries/useNewGallery';
import { useAttempt } from '../../state/useAttempt';
import type { Rows } from '../../state/workspaces/useRows';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import { radius, space } from '../../theme';
import { ClientsFrame } from '../clients/ClientsFrame';
import { useListing } from '../clients/useListing';
import { DropZone } from '../uploads/DropZone';
import { cardColumns } from './cardColumns';
import { GalleryCard } from './GalleryCard';
import { AddPhotosSheet } from './photos/AddPhotosSheet';

interface Props {
  query: Rows<Gallery>;
  create?: { label: string; onPress(): void };
}

function Cards({ query, create }: Props): ReactNode {
  const { t } = useTranslation(['galleries', 'common']);
  const { width, side } = useScreenLayout();
  const { shown, controls, allArchived } = useListing<Gallery>('galleries', query.all, {
    stateOf: galleryState,
    orders: { name: ({ title }) => nameOrder(title), photos: ({ itemCount }) => -itemCount },
  });
  const room = width - 2 * side;
  const columns = cardColumns(room);
  const card = { width: (room + space.lg) / columns - space.lg, flexShrink: 1 };
  const pending = query.error ? (
    <Pending query={query} />
  ) : (
    <Stack accessible row gap="lg" role="progressbar" aria-label={t('common:loading')}>
      {Array.from({ length: columns }, (_, column) => (
        <Skeleton key={column} style={[styles.skeleton, card]} />
      ))}
    </Stack>
  );
  return (
    <ScreenList
      data={chunks(shown, columns)}
      renderItem={({ item: row }) => (
        <Stack row gap="lg" style={styles.row}>
          {row.map((gallery, column) =>
            isReadable(gallery) ? (
              <GalleryCard key={column} gallery={gallery} style={card} />
            ) : (
              <Group key={column} style={[card, styles.unreadable]}>
                {/* The inner group clips the row's divider away. */}
                <Group>
                  <UnreadableRow reason={gallery.unreadable} />
                </Group>
              </Group>
            ),
          )}
        </Stack>
      )}
      onRefresh={query.refetch}
      ListHeaderComponent={controls}
      ListEmptyComponent={
        allArchived ??
        (query.data ? (
          <EmptyState
            icon="images-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={create}
          />
        ) : (
          pending
        ))
      }
    />
  );
}

export function GalleriesList(): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'create' });
  const query = useGalleries();
  const newGallery = useNewGallery();
  const upload = useUploadNewGallery();
  const attempt = useAttempt();
  const [picking, setPicking] = useState(false);
  const create = isAtLeast(useWorkspace().role, 'editor')
    ? { label: t('action'), onPress: () => attempt(() => setPicking(true)) }
    : undefined;

  return (
    <ClientsFrame segment="galleries" create={query.all.length > 0 ? create : undefined}>
      <Cards query={query} create={create} />
      <AddPhotosSheet
        visible={picking}
        onPick={(items, skippedIds) => newGallery(items, undefined, skippedIds)}
        onUpload={upload}
        onClose={() => setPicking(false)}
      />
      {create && (
        <DropZone
          message={t('drop')}
          onDrop={(files) => {
            setPicking(false);
            attempt(() => upload(files));
          }}
        />
      )}
    </ClientsFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.lg },
  unreadable: { alignSelf: 'stretch', justifyContent: 'center' },
  skeleton: { aspectRatio: 4 / 3, borderRadius: radius.card },
});
