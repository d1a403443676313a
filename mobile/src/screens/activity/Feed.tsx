import type { ActivityEntry, GalleryClient } from '@glassine/core/api/contracts/activity';
import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { groupBy } from '@glassine/core/lists';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupCell } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { UnreadableRow } from '../../components/rows/UnreadableRow';
import { ScreenList } from '../../components/screen/ScreenList';
import { formatDay } from '../../locales/format';
import { useMarkRead } from '../../state/activity/news';
import { clientName } from '../../state/activity/useClients';
import { useFeed, type FeedEntry, type FeedScope } from '../../state/activity/useFeed';
import { useGalleries } from '../../state/galleries/useGalleries';
import { useRows } from '../../state/workspaces/useRows';
import { space } from '../../theme';
import { EntryRow } from './EntryRow';

interface Line {
  entry: FeedEntry;
  /** When its day began, or null for a gallery's guests. */
  day: number | null;
  index: number;
  count: number;
}

const timeOf = (entry: FeedEntry): number => (isReadable(entry) ? entry.updatedAt : entry.at);

function groupByDay(entries: FeedEntry[]): Line[] {
  const days = groupBy(entries, (entry) => new Date(timeOf(entry)).setHours(0, 0, 0, 0));
  return [...days].flatMap(([day, group]) =>
    group.map((entry, index) => ({ entry, day, index, count: group.length })),
  );
}

const isOfGuests = (entry: FeedEntry): boolean => isReadable(entry) && entry.kind === 'guestHearts';

/** A crowd is always the latest news, and would otherwise stand above the clients for good. */
function withGuestsLast(entries: FeedEntry[]): Line[] {
  const guests = entries.filter(isOfGuests);
  return [
    ...groupByDay(entries.filter((entry) => !isOfGuests(entry))),
    ...guests.map((entry, index) => ({ entry, day: null, index, count: guests.length })),
  ];
}

function toList(
  entries: FeedEntry[],
  clients: GalleryClient[],
  onTop: ActivityEntry[],
): FeedEntry[] {
  const rest = entries.filter((entry) => !onTop.some(({ id }) => id === entry.id));
  const names = new Map(clients.map(({ id, label }) => [id, label]));
  const named = (entry: ActivityEntry): ActivityEntry => ({
    ...entry,
    actor: names.get(entry.visitorId ?? '') ?? clientName([], null, entry.actor),
  });
  return rest.map((entry) => (isReadable(entry) ? named(entry) : entry));
}

interface Props {
  scope: FeedScope;
  /** What the entries are about, for a feed that mixes them. */
  subjects?: { id: string; title: string }[];
  clients?: GalleryClient[];
  /** Entries that the header shows, and that are not listed again. */
  onTop?: ActivityEntry[];
  header: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
}

export function Feed({ scope, subjects, clients, onTop, header, footer, empty }: Props): ReactNode {
  const { t } = useTranslation('activity');
  const { subjectId } = scope;
  const feed = useFeed(scope);
  const { data: galleries } = useGalleries();
  const markRead = useMarkRead();
  const lines = useMemo(
    () =>
      (subjectId ? withGuestsLast : groupByDay)(
        toList(feed.data ?? [], clients ?? [], onTop ?? []),
      ),
    [feed.data, clients, onTop, subjectId],
  );
  const hasUnread = useRows('news').data?.some(
    ({ id, unread }) => unread > 0 && (!subjectId || id === subjectId),
  );
  const markAll = {
    label: t('markAllRead'),
    onPress: () => void markRead({ subjectId }).catch(toast.error),
  };

  return (
    <ScreenList
      data={lines}
      keyExtractor={({ entry }) => entry.id}
      getItemType={({ entry }) => (isReadable(entry) ? entry.kind : entry.unreadable)}
      onRefresh={feed.refetch}
      onEndReached={feed.loadMore}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          {feed.data && feed.awaitsOlder && (
            <View style={styles.day}>
              <Pending query={feed} />
            </View>
          )}
          {footer}
        </>
      }
      ListEmptyComponent={feed.data ? empty : <Pending query={feed} />}
      renderItem={({ item: { entry, day, index, count }, index: position }) => (
        <>
          {index === 0 && (
            <View style={styles.day}>
              <Section
                title={day === null ? t('guests.title') : formatDay(day)}
                action={position === 0 && hasUnread ? markAll : undefined}
              />
            </View>
          )}
          <GroupCell index={index} count={count}>
            {isReadable(entry) ? (
              <EntryRow
                key={entry.id}
                entry={entry}
                gallery={galleries?.find(({ id }) => id === entry.subjectId)}
                subject={subjects?.find(({ id }) => id === entry.subjectId)?.title}
              />
            ) : (
              <UnreadableRow reason={entry.unreadable} />
            )}
          </GroupCell>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.lg, paddingBottom: space.sm } });
