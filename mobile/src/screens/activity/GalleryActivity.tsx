import type { Gallery } from '@glassine/core/galleries/gallery';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Stack } from '../../components/Stack';
import { useClients } from '../../state/activity/useClients';
import { space } from '../../theme';
import { ListProgress } from '../choosing/ListProgress';
import { GalleryNotificationsRow } from '../notifications/GalleryNotificationsRow';
import { PushBanner } from '../notifications/PushBanner';
import { RetouchButton } from '../review/ReviewButtons';
import { ClientFilter } from './ClientFilter';
import { Feed } from './Feed';
import { SelectionCard } from './SelectionCard';

/** Older selections stay in the feed, and come on top when their client is chosen. */
const SELECTIONS_ON_TOP = 5;

export function GalleryActivity({
  gallery,
  header,
}: {
  gallery: Gallery;
  header?: ReactNode;
}): ReactNode {
  const { t } = useTranslation('activity');
  const clients = useClients(gallery.id);
  const [chosenId, choose] = useState('');
  const chosen = clients.find(({ id }) => id === chosenId);
  const onTop = useMemo(
    () =>
      (chosen ? [chosen] : clients)
        .flatMap(({ id, label, selection }) =>
          selection ? { ...selection, visitorId: id, actor: label } : [],
        )
        .sort((a, b) => b.updatedAt - a.updatedAt)
        .slice(0, SELECTIONS_ON_TOP),
    [chosen, clients],
  );

  return (
    <Feed
      scope={{ subjectId: gallery.id, visitorId: chosen?.id }}
      clients={clients}
      onTop={onTop}
      header={
        <Stack>
          {header}
          <PushBanner onlyIfDenied />
          <RetouchButton gallery={gallery} />
          <ClientFilter clients={clients} value={chosen?.id ?? ''} onChange={choose} />
          <ListProgress gallery={gallery} clients={clients} visitorId={chosen?.id} />
          {onTop.map((selection) => (
            <SelectionCard key={selection.id} gallery={gallery} selection={selection} />
          ))}
        </Stack>
      }
      empty={
        <EmptyState
          icon="heart-outline"
          tone="heart"
          title={t('empty.title')}
          message={t('empty.gallery')}
        />
      }
      footer={
        <Group style={styles.footer}>
          <GalleryNotificationsRow galleryId={gallery.id} />
        </Group>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: space.xl } });
