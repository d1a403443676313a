import type { ThreadComment } from '@glassine/core/api/contracts/activity';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/content/Pill';
import { TextButton } from '../../components/controls/TextButton';
import { Pending } from '../../components/feedback/Pending';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatAgo, joinFacts } from '../../locales/format';
import { useCommentText, useResolved, useThreads } from '../../state/activity/comments';
import { clientName, useClients } from '../../state/activity/useClients';
import { makeStyles, radius, space, wash } from '../../theme';
import { ReplyForm } from './ReplyForm';
import { useMayAnswer } from './useMayAnswer';

function Comment({
  gallery,
  comment,
  name,
}: {
  gallery: Gallery;
  comment: ThreadComment;
  name: string;
}): ReactNode {
  const { t } = useTranslation('activity');
  const styles = useStyles();
  const text = useCommentText(gallery, comment);
  const [isResolved, setResolved] = useResolved(gallery.id, comment);
  const isReply = comment.repliedBy !== null;
  const mayResolve = useMayAnswer(gallery.workspaceId) && !isReply;
  return (
    <Stack gap="xs" style={[styles.comment, isReply && styles.reply]}>
      <Stack row wrap gap="sm">
        <Text variant="label">{isReply ? comment.repliedBy || t('studio') : name}</Text>
        <Text variant="detail" color="muted" style={styles.grow}>
          {joinFacts(
            formatAgo(comment.createdAt),
            comment.editedAt !== null && t('comments.edited'),
          )}
        </Text>
        {isResolved && <Pill tone="success" label={t('comments.resolved')} />}
      </Stack>
      <Text selectable>{text === null ? t('comments.unreadable') : text}</Text>
      {mayResolve && (
        <Stack row>
          <TextButton
            small
            label={t(isResolved ? 'comments.unresolve' : 'comments.resolve')}
            onPress={() => setResolved(!isResolved)}
          />
        </Stack>
      )}
    </Stack>
  );
}

/** One thread for each client, since none of them sees another's. */
export function PhotoThreads({
  gallery,
  photoId,
}: {
  gallery: Gallery;
  photoId: string;
}): ReactNode {
  const { t } = useTranslation('activity');
  const styles = useStyles();
  const clients = useClients(gallery.id);
  const threads = useThreads(gallery.id, photoId);
  const mayAnswer = useMayAnswer(gallery.workspaceId);
  if (!threads.data) return <Pending query={threads} />;

  const { comments, heartedBy, hearts } = threads.data;
  const nameOf = (visitorId: string): string => clientName(clients, visitorId);
  return (
    <Stack gap="lg">
      {hearts > 0 && (
        <Stack row gap="sm">
          <Icon name="heart" size={16} color="heart" />
          <Text color="muted" style={styles.shrink}>
            {t(heartedBy.length > 0 ? 'comments.heartedBy' : 'guests.hearted', {
              names: heartedBy.map(nameOf).join(', '),
              count: hearts - heartedBy.length,
            })}
          </Text>
        </Stack>
      )}
      {comments.length === 0 && <Text color="muted">{t('comments.none')}</Text>}
      {[...new Set(comments.flatMap(({ visitorId }) => visitorId ?? []))].map((visitorId) => (
        <Stack key={visitorId} gap="sm">
          {comments
            .filter((comment) => comment.visitorId === visitorId)
            .map((comment) => (
              <Comment
                key={comment.id}
                gallery={gallery}
                comment={comment}
                name={nameOf(visitorId)}
              />
            ))}
          {mayAnswer && (
            <ReplyForm
              gallery={gallery}
              visitorId={visitorId}
              photoId={photoId}
              name={nameOf(visitorId)}
            />
          )}
        </Stack>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  comment: { padding: space.md, borderRadius: radius.button, backgroundColor: colors.fill },
  reply: { marginLeft: space.xl, backgroundColor: wash(colors.accent) },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
}));
