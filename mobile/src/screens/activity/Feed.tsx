import type { ActivityEntry, GalleryClient } from '@glassine/core/api/contracts/activity';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupCell } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { ScreenList } from '../../components/screen/ScreenList';
import { formatDay } from '../../locales/format';
import { useMarkRead } from '../../state/activity/news';
import { clientName } from '../../state/activity/useClients';
import { useFeed, type FeedScope } from '../../state/activity/useFeed';
import { useGalleries } from '../../state/galleries/useGalleries';
import { useRows } from '../../state/workspaces/useRows';
import { space } from '../../theme';
import { EntryRow } from './EntryRow';

interface Line {
  entry: ActivityEntry;
  day: string;
  index: number;
  count: number;
}

function groupByDay(entries: ActivityEntry[]): Line[] {
  const days = new Map<string, ActivityEntry[]>();
  for (const entry of entries) {
    const day = formatDay(entry.updatedAt);
    if (!days.get(day)?.push(entry)) days.set(day, [entry]);
  }
  return [...days].flatMap(([day, group]) =>
    group.map((entry, index) => ({ entry, day, index, count: group.length })),
  );
}

function toLines(
  entries: ActivityEntry[],
  clients: GalleryClient[],
  onTop: ActivityEntry[],
): Line[] {
  const rest = entries.filter((entry) => !onTop.some(({ id }) => id === entry.id));
  return groupByDay(
    rest.map((entry) => ({ ...entry, actor: clientName(clients, entry.visitorId, entry.actor) })),
  );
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
    () => toLines(feed.data ?? [], clients ?? [], onTop ?? []),
    [feed.data, clients, onTop],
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
      getItemType={({ entry }) => entry.kind}
      onRefresh={feed.refetch}
      onEndReached={() => void (feed.hasNextPage && feed.fetchNextPage({ cancelRefetch: false }))}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={feed.data ? empty : <Pending query={feed} />}
      renderItem={({ item: { entry, day, index, count }, index: position }) => (
        <>
          {index === 0 && (
            <View style={styles.day}>
              <Section title={day} action={position === 0 && hasUnread ? markAll : undefined} />
            </View>
          )}
          <GroupCell index={index} count={count}>
            <EntryRow
              key={entry.id}
              entry={entry}
              gallery={galleries?.find(({ id }) => id === entry.subjectId)}
              subject={subjects?.find(({ id }) => id === entry.subjectId)?.title}
            />
          </GroupCell>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.lg, paddingBottom: space.sm } });
