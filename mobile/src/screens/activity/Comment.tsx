import type { GalleryClient, ThreadComment } from '@glassine/core/api/contracts/activity';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { isFile } from '@glassine/core/library/item';
import { isNote } from '@glassine/core/review/threads';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/content/Pill';
import { TextButton } from '../../components/controls/TextButton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatAgo, joinFacts } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { useResolved, type OpenedComment } from '../../state/activity/comments';
import { clientName } from '../../state/activity/useClients';
import { useItem } from '../../state/library/useLibrary';
import { makeStyles, radius, space, wash } from '../../theme';
import { PinnedPicture, PinNumber } from '../review/Pins';
import { useMayAnswer } from './useMayAnswer';

export const authorOf = (
  { repliedBy, visitorId }: ThreadComment,
  clients: GalleryClient[],
): string =>
  repliedBy === null ? clientName(clients, visitorId) : repliedBy || i18n.t('activity:studio');

export const describeVersion = ({ version: number }: ThreadComment): string =>
  number ? i18n.t('review:versions.noteOn', { number }) : i18n.t('review:versions.noteOnUndone');

interface Props {
  gallery: Gallery;
  comment: OpenedComment;
  author: string;
  pinNumber: number | undefined;
  /** The file on show. */
  versionId: string;
}

export function Comment({ gallery, comment, author, pinNumber, versionId }: Props): ReactNode {
  const { t } = useTranslation(['activity', 'review']);
  const styles = useStyles();
  const [isResolved, setResolved] = useResolved(gallery.id, comment);
  const mayResolve = useMayAnswer(gallery.workspaceId) && isNote(comment);
  const isElsewhere = comment.versionId !== null && comment.versionId !== versionId;
  const itsFile = useItem(comment.versionId, gallery.workspaceId);
  const [showsPicture, setShowsPicture] = useState(false);
  const { id, mark } = comment;
  const picture = isElsewhere && mark && isFile(itsFile) && (
    <PinnedPicture file={itsFile} pins={[{ id, mark, number: pinNumber ?? 0 }]} />
  );

  return (
    <Stack gap="xs" style={[styles.comment, !isNote(comment) && styles.reply]}>
      <Stack row wrap gap="sm">
        {pinNumber !== undefined && <PinNumber number={pinNumber} faint={isElsewhere} />}
        <Text variant="label">{author}</Text>
        <Text variant="detail" color="muted" style={styles.grow}>
          {joinFacts(
            formatAgo(comment.createdAt),
            comment.editedAt !== null && t('comments.edited'),
            isElsewhere && describeVersion(comment),
          )}
        </Text>
        {isResolved && <Pill tone="success" label={t('comments.resolved')} />}
      </Stack>
      <Text selectable>{comment.text ?? t('comments.unreadable')}</Text>
      {showsPicture && picture}
      {(mayResolve || picture) && (
        <Stack row wrap gap="xl">
          {mayResolve && (
            <TextButton
              small
              label={t(isResolved ? 'comments.unresolve' : 'comments.resolve')}
              onPress={() => setResolved(!isResolved)}
            />
          )}
          {picture && (
            <TextButton
              small
              label={t(showsPicture ? 'review:marks.hide' : 'review:marks.show')}
              onPress={() => setShowsPicture(!showsPicture)}
            />
          )}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  comment: { padding: space.md, borderRadius: radius.button, backgroundColor: colors.fill },
  reply: { marginLeft: space.xl, backgroundColor: wash(colors.accent) },
  grow: { flexGrow: 1 },
}));
