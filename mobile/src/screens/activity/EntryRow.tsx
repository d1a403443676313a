import type { ActivityEntry } from '@glassine/core/api/contracts/activity';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { isComment } from '@glassine/core/rules/activityKinds';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/content/Pill';
import { TextButton } from '../../components/controls/TextButton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAgo, formatTime, joinFacts } from '../../locales/format';
import { useCommentText, useResolved } from '../../state/activity/comments';
import { useRow } from '../../state/workspaces/useRows';
import { useListName } from '../../state/activity/lists';
import { size, space } from '../../theme';
import { describeSize } from './describeEntry';
import { EntryHeading } from './EntryHeading';
import { PhotoStrip } from './PhotoStrip';
import { useMayAnswer } from './useMayAnswer';
import { useOpenEntry } from './useOpenEntry';

interface PartProps {
  entry: ActivityEntry;
  gallery: Gallery | undefined;
  /** Where and when. */
  facts: string;
  onOpen(): void;
}

function CommentEntry({ entry, gallery, facts, onOpen }: PartProps): ReactNode {
  const { t } = useTranslation('activity');
  const text = useCommentText(gallery, entry);
  const [isResolved, setResolved] = useResolved(entry.subjectId, entry);
  const mayAnswer = useMayAnswer(entry.workspaceId);
  const quote = text === null ? t('comments.unreadable') : `“${text ?? '…'}”`;
  return (
    <>
      <Touchable feedback="tint" onPress={onOpen} style={styles.body}>
        <EntryHeading
          entry={entry}
          detail={quote}
          status={isResolved && <Pill tone="success" label={t('comments.resolved')} />}
        />
      </Touchable>
      <Stack row gap="lg" style={[styles.indented, styles.actions]}>
        {mayAnswer && !isResolved && (
          <>
            <TextButton small label={t('comments.reply')} onPress={onOpen} />
            <TextButton small label={t('comments.resolve')} onPress={() => setResolved(true)} />
          </>
        )}
        <Text variant="detail" color="faint" numberOfLines={1} style={styles.facts}>
          {facts}
        </Text>
      </Stack>
    </>
  );
}

function PlainEntry({ entry, gallery, facts, onOpen }: PartProps): ReactNode {
  const listName = useListName(gallery, entry.list);
  const amount =
    entry.kind === 'selection' &&
    describeSize(entry.count, (entry.list ?? gallery)?.selectionMax ?? null);
  return (
    <Touchable feedback="tint" onPress={onOpen} style={styles.body}>
      <EntryHeading entry={entry} detail={joinFacts(listName, amount, facts)} />
      {entry.fileIds.length > 0 && (
        <View style={styles.indented}>
          <PhotoStrip entry={entry} />
        </View>
      )}
    </Touchable>
  );
}

interface Props extends Pick<PartProps, 'entry' | 'gallery'> {
  /** The title of its gallery or request, in a feed that mixes them. */
  subject: string | undefined;
}

export function EntryRow({ entry, gallery, subject }: Props): ReactNode {
  const open = useOpenEntry(entry, gallery);
  const link = useRow('links', entry.linkId ?? '');
  // The guests' entry stands under no day's heading.
  const when =
    entry.kind === 'guestHearts' || dayjs(entry.updatedAt).isSame(Date.now(), 'day')
      ? formatAgo(entry.updatedAt)
      : formatTime(entry.updatedAt);
  const Entry = isComment(entry.kind) ? CommentEntry : PlainEntry;
  return (
    <Entry
      entry={entry}
      gallery={gallery}
      facts={joinFacts(when, subject, link?.name)}
      onOpen={open}
    />
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.md, outlineOffset: -space.xs },
  indented: { marginLeft: size.touch + space.md },
  actions: { paddingHorizontal: space.md, paddingBottom: space.md },
  facts: { flex: 1 },
});
