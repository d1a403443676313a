import { isComment, type ActivityKind } from '@glassine/core/rules/activityKinds';
import type { ActivityEntry } from '@glassine/core/api/contracts/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/content/IconTile';
import type { IconName } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles, radius, size, space, type Tone } from '../../theme';
import { describeEntry } from './describeEntry';
import { Photo } from './Photo';

const MARKS: Record<
  Exclude<ActivityKind, 'comment' | 'commentEdited'>,
  { icon: IconName; tone: Tone }
> = {
  heart: { icon: 'heart', tone: 'heart' },
  guestHearts: { icon: 'people', tone: 'heart' },
  pick: { icon: 'list-outline', tone: 'accent' },
  selection: { icon: 'checkmark-done-outline', tone: 'accent' },
  approval: { icon: 'checkmark-circle-outline', tone: 'success' },
  changeRequest: { icon: 'brush-outline', tone: 'warning' },
  galleryOpened: { icon: 'eye-outline', tone: 'accent' },
  linkOpened: { icon: 'link-outline', tone: 'accent' },
  linkEnding: { icon: 'time-outline', tone: 'warning' },
  moreTimeAsked: { icon: 'hourglass-outline', tone: 'warning' },
  timeToSendAsked: { icon: 'hourglass-outline', tone: 'warning' },
  timeToSignAsked: { icon: 'hourglass-outline', tone: 'warning' },
  signatureViewed: { icon: 'document-text-outline', tone: 'warning' },
  signatureSigned: { icon: 'create-outline', tone: 'success' },
  signatureDeclined: { icon: 'close-circle-outline', tone: 'danger' },
  filesReceived: { icon: 'download-outline', tone: 'success' },
  dropRefused: { icon: 'alert-circle-outline', tone: 'danger' },
};

export const markOf = (kind: ActivityKind): { icon: IconName; tone: Tone } =>
  isComment(kind) ? { icon: 'chatbubble-outline', tone: 'accent' } : MARKS[kind];

interface Props {
  entry: ActivityEntry;
  detail: string;
  status?: ReactNode;
}

export function EntryHeading({ entry, detail, status }: Props): ReactNode {
  const { t } = useTranslation('activity');
  const styles = useStyles();
  return (
    <Stack row>
      {isComment(entry.kind) ? (
        <Photo
          opensViewer
          workspaceId={entry.workspaceId}
          fileId={entry.fileIds[0]}
          style={styles.photo}
        />
      ) : (
        <IconTile {...MARKS[entry.kind]} size={size.touch} />
      )}
      <Stack grow gap="xxs">
        <Text variant="rowTitle" numberOfLines={2}>
          {describeEntry(entry)}
        </Text>
        <Text variant="detail" color="faint" numberOfLines={3}>
          {detail}
        </Text>
      </Stack>
      {status}
      {entry.unread && <View role="img" aria-label={t('unread')} style={styles.dot} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  photo: { width: size.touch },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
