import { listActivity, type ActivityEntry } from '@glassine/core/api/contracts/activity';
import { startingAt } from '@glassine/core/api/contracts/paging';
import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { WORK_KINDS } from '@glassine/core/clients/belongings';
import { clientTimeline, type Deed, type Moment } from '@glassine/core/clients/timeline';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '../../../components/content/Card';
import { IconTile } from '../../../components/content/IconTile';
import { Section } from '../../../components/content/Section';
import type { IconName } from '../../../components/Icon';
import { SettingRow } from '../../../components/rows/SettingRow';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDay, joinFacts } from '../../../locales/format';
import { useShowSubject } from '../../../state/activity/useShowSubject';
import { useAttempt } from '../../../state/useAttempt';
import { useRows } from '../../../state/workspaces/useRows';
import { makeStyles, space } from '../../../theme';
import { describeEntry } from '../../activity/describeEntry';
import { markOf } from '../../activity/EntryHeading';
import type { ShownClient } from './shownClient';

const SHOWN_AT_FIRST = 8;
const SHOWN_AT_A_TIME = 30;
const MARK_SIZE = 30;

const ICONS: Record<Deed, IconName> = {
  shoot: 'camera-outline',
  folderAdded: 'folder-outline',
  galleryMade: 'images-outline',
  galleryPublished: 'images-outline',
  linkMade: 'link-outline',
  filesRequested: 'download-outline',
  signatureRequested: 'create-outline',
  signedInPerson: 'create-outline',
};

/** The device holds only the studio's newest activity. Each of their subjects is asked for its rest. */
function useEntries({ open, client, theirs }: ShownClient): {
  entries: ActivityEntry[];
  loadOlder?(): Promise<unknown>;
} {
  const { data: recent, leftOutUpTo } = useRows('entries');
  const starts = WORK_KINDS.flatMap((kind): { id: string; createdAt: number }[] => theirs[kind])
    .filter(({ createdAt }) => leftOutUpTo !== null && createdAt <= leftOutUpTo)
    .map(({ id }) => ({ subjectId: id, after: startingAt(leftOutUpTo ?? 0) }));
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['clientHistory', client.id, starts],
    enabled: false,
    initialPageParam: starts,
    queryFn: ({ pageParam }) =>
      Promise.all(
        pageParam.map(async (query) => ({
          ...query,
          ...(await open.account.api.call(listActivity, { query })),
        })),
      ),
    getNextPageParam(page) {
      const rest = page.flatMap(({ subjectId, next }) => (next ? { subjectId, after: next } : []));
      return rest.length > 0 ? rest : null;
    },
  });
  const entries = useMemo(() => {
    const older = data?.pages.flat().flatMap((page) => page.entries.filter(isReadable));
    return [...(recent ?? []), ...(older ?? [])];
  }, [recent, data]);
  const hasOlder = data ? hasNextPage : starts.length > 0;
  return { entries, loadOlder: hasOlder ? () => fetchNextPage({ throwOnError: true }) : undefined };
}

function MomentRow({ moment, isLast }: { moment: Moment; isLast: boolean }): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'timeline' });
  const styles = useStyles();
  const showSubject = useShowSubject();
  const { entry, subjectId } = moment;
  const mark = moment.entry
    ? markOf(moment.entry.kind)
    : { icon: ICONS[moment.deed], tone: 'muted' as const };
  const contents = (
    <>
      <View style={styles.rail}>
        <IconTile {...mark} size={MARK_SIZE} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack grow gap="xxs">
        <Text variant="rowTitle">
          {moment.entry ? describeEntry(moment.entry) : t(moment.deed)}
        </Text>
        <Text variant="detail" color="faint">
          {joinFacts(formatDay(moment.at), moment.subject)}
        </Text>
      </Stack>
    </>
  );
  if (!entry) return <View style={styles.moment}>{contents}</View>;
  return (
    <Touchable
      feedback="tint"
      onPress={() => showSubject({ entryKind: entry.kind, subjectId })}
      style={styles.moment}
    >
      {contents}
    </Touchable>
  );
}

export function ClientTimeline(shown: ShownClient): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'timeline' });
  const styles = useStyles();
  const attempt = useAttempt();
  const { open, client, theirs } = shown;
  const { entries, loadOlder } = useEntries(shown);
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const moments = useMemo(
    () => clientTimeline(client, theirs, entries, (id) => open.library.get(id)?.name),
    [open, client, theirs, entries],
  );
  if (moments.length === 0) return null;

  function showEarlier(): void {
    setMost(most + SHOWN_AT_A_TIME);
    if (loadOlder) attempt(loadOlder);
  }

  return (
    <Section title={t('title')}>
      <Group role="group" aria-label={t('title')}>
        <View style={styles.moments}>
          {moments.slice(0, most).map((moment, place, all) => (
            <MomentRow key={moment.key} moment={moment} isLast={place === all.length - 1} />
          ))}
        </View>
        {(moments.length > most || loadOlder) && (
          <SettingRow label={t('earlier')} trailing={null} onPress={showEarlier} />
        )}
      </Group>
    </Section>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  moments: { paddingVertical: space.sm },
  moment: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    outlineOffset: -space.xs,
  },
  rail: { alignItems: 'center', paddingTop: space.xs },
  // It reaches through both rows' padding, almost to the next mark.
  line: {
    flex: 1,
    width: 1,
    marginTop: space.xs,
    marginBottom: -space.lg,
    backgroundColor: colors.border,
  },
}));
