import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { WORK_KINDS, type Belongings } from '@glassine/core/clients/belongings';
import type { Client } from '@glassine/core/clients/client';
import { clientState, dateOrder, nameOrder } from '@glassine/core/clients/listing';
import { isoDay } from '@glassine/core/days';
import { chunks } from '@glassine/core/lists';
import { isAtLeast } from '@glassine/core/rules/roles';
import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../components/content/Card';
import { Pill } from '../../components/content/Pill';
import { Section } from '../../components/content/Section';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { UnreadableRow } from '../../components/rows/UnreadableRow';
import { useScreenSides } from '../../components/screen/screenLayout';
import { ScreenList } from '../../components/screen/ScreenList';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation, useOpenTab } from '../../navigation/useAppNavigation';
import { useClientIndex } from '../../state/clients/useClientIndex';
import { useGalleries } from '../../state/galleries/useGalleries';
import { useAttempt } from '../../state/useAttempt';
import { useRows } from '../../state/workspaces/useRows';
import {
  useOpenWorkspace,
  useWorkspace,
  useWorkspaceHub,
} from '../../state/workspaces/useWorkspace';
import { radius, space, useHasLargeText, useIsWide } from '../../theme';
import { ClientCover } from './ClientCover';
import { ClientOffer } from './ClientOffer';
import { ClientsFrame } from './ClientsFrame';
import { ClientSheet } from './sheets/ClientSheet';
import { useListing } from './useListing';

const NARROWEST_CARD = 210;
const MOST_OFFERS = 4;

interface CardProps {
  client: Client;
  theirs: Belongings;
  width: number;
}

function ClientCard({ client, theirs, width }: CardProps): ReactNode {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const hub = useWorkspaceHub();
  const unread = useSyncExternalStore(hub.subscribe, () =>
    WORK_KINDS.flatMap((kind): { id: string }[] => theirs[kind]).reduce(
      (sum, { id }) => sum + (hub.rows(client.workspaceId)?.get('news', id)?.unread ?? 0),
      0,
    ),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('Client', { id: client.id })}
      style={[styles.card, { width }]}
    >
      <ClientCover client={client} theirs={theirs} style={styles.cover} />
      <Stack row wrap gap="xs" style={styles.pills}>
        {clientState(client, theirs) === 'upcoming' && (
          <Pill tone="accent" label={t('list.states.upcoming')} />
        )}
        {unread > 0 && <Pill tone="news" label={t('unread', { count: unread })} />}
      </Stack>
    </Touchable>
  );
}

function NoClients({ create }: { create?: { label: string; onPress(): void } }): ReactElement {
  const { t } = useTranslation('clients');
  const openTab = useOpenTab();
  const open = useOpenWorkspace();
  const galleries = (useGalleries().data ?? [])
    .filter((one) => create && one.workspaceId === open.workspace.id && !one.archivedAt)
    .slice(0, MOST_OFFERS);
  const words = create ? 'empty' : 'viewer';
  const toGalleries = {
    label: t('viewer.action'),
    onPress: () => openTab('Clients', { segment: 'galleries' }),
  };
  return (
    <>
      <EmptyState
        icon="person-outline"
        title={t(`${words}.title`)}
        message={t(`${words}.message`)}
        action={create ?? toGalleries}
      />
      {galleries.length > 0 && (
        <Stack style={styles.offers}>
          <Section title={t('empty.fromGalleries')}>
            <Group>
              {galleries.map((gallery) => (
                <ClientOffer key={gallery.id} namesGallery open={open} gallery={gallery} />
              ))}
            </Group>
          </Section>
        </Stack>
      )}
    </>
  );
}

export function ClientsList(): ReactNode {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const open = useOpenWorkspace();
  const query = useRows('clients');
  const { belongingsOf } = useClientIndex();
  const [isCreating, setCreating] = useState(false);
  const fewestColumns = useHasLargeText() ? 1 : 2;
  const today = isoDay();
  const { shown, controls, allArchived } = useListing<Client>('clients', query.all, {
    stateOf: (client) => clientState(client, belongingsOf(client.id), today),
    orders: {
      name: ({ name }) => nameOrder(name),
      shootDate: ({ shootDate }) =>
        dateOrder(shootDate ? Date.parse(shootDate) : null, Date.parse(today)),
    },
  });

  const { width, side } = useScreenSides(true);
  const gap = useIsWide() ? 'lg' : 'md';
  const room = width - 2 * side;
  const columns = Math.max(fewestColumns, Math.floor(room / NARROWEST_CARD));
  const cardWidth = (room + space[gap]) / columns - space[gap];
  const create = isAtLeast(useWorkspace().role, 'editor')
    ? { label: t('create'), onPress: () => attempt(() => setCreating(true)) }
    : undefined;
  const empty = query.data ? <NoClients create={create} /> : <Pending query={query} />;

  return (
    <ClientsFrame segment="clients" create={query.all.length > 0 ? create : undefined}>
      <ScreenList
        data={chunks(shown.filter(isReadable), columns)}
        renderItem={({ item: row }) => (
          <Stack row gap={gap} style={{ paddingBottom: space[gap] }}>
            {row.map((client, column) => (
              <ClientCard
                key={column}
                client={client}
                theirs={belongingsOf(client.id)}
                width={cardWidth}
              />
            ))}
          </Stack>
        )}
        onRefresh={query.refetch}
        ListHeaderComponent={controls}
        ListEmptyComponent={shown.length > 0 ? null : (allArchived ?? empty)}
        ListFooterComponent={
          <Group>
            {shown.map(
              (one) => !isReadable(one) && <UnreadableRow key={one.id} reason={one.unreadable} />,
            )}
          </Group>
        }
      />
      {isCreating && (
        <ClientSheet
          open={open}
          onCreated={(id) => navigation.navigate('Client', { id })}
          onClosed={() => setCreating(false)}
        />
      )}
    </ClientsFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderRadius: radius.card },
  cover: { aspectRatio: 4 / 5 },
  pills: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    left: space.md,
    justifyContent: 'flex-end',
  },
  offers: { width: '100%', maxWidth: 520, alignSelf: 'center' },
});
