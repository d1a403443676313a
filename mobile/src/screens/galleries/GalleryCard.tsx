import { coverOf } from '@glassine/core/galleries/cover';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Pill } from '../../components/content/Pill';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatAgo, joinFacts } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGalleryNews } from '../../state/activity/useGalleryNews';
import { useHasEnded } from '../../state/galleries/useGalleries';
import { useLibrary } from '../../state/library/useLibrary';
import { useOtherWorkspaceName } from '../../state/workspaces/useWorkspace';
import { makeStyles, radius, space } from '../../theme';
import { Thumbnail } from '../previews/Thumbnail';

const COVER_RATIO = 12 / 7;

export function GalleryCard({
  gallery,
  style,
}: {
  gallery: Gallery;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation(['galleries', 'clients']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id, title, itemCount, publishedAt, isPaused, archivedAt, focalPoint } = gallery;
  const { unread, line } = useGalleryNews(id);
  const hasEnded = useHasEnded(gallery);
  const cover = coverOf(gallery, useLibrary(gallery.workspaceId));
  const elsewhere = useOtherWorkspaceName(gallery.workspaceId);
  const photos = t('photoCount', { count: itemCount });
  const status =
    publishedAt === null ? photos : (line ?? joinFacts(photos, formatAgo(publishedAt)));

  return (
    <Touchable
      onPress={() => navigation.navigate('Gallery', unread > 0 ? { id, tab: 'activity' } : { id })}
      style={[styles.card, style]}
    >
      <Stack gap="xxs" style={styles.words}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="detail" color="faint" numberOfLines={1}>
          {joinFacts(elsewhere, status)}
        </Text>
      </Stack>
      <Stack center style={styles.cover}>
        {cover ? (
          <Thumbnail file={cover} focalPoint={focalPoint} />
        ) : (
          <Icon name="images-outline" size={space.xxl} color="faint" />
        )}
        <Stack row gap="xs" style={styles.pills}>
          {archivedAt ? <Pill label={t('clients:list.states.archived')} /> : null}
          {isPaused && <Pill tone="warning" label={t('clients:list.states.paused')} />}
          {publishedAt === null && !isPaused && <Pill label={t('draft')} />}
          {hasEnded && <Pill label={t('ended')} />}
          {unread > 0 && <Pill tone="news" label={t('unread', { count: unread })} />}
        </Stack>
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Reversed, so that a screen reader starts with the title.
  card: {
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  cover: { aspectRatio: COVER_RATIO, backgroundColor: colors.fill },
  pills: { position: 'absolute', top: space.md, right: space.md },
  words: { paddingHorizontal: space.lg, paddingTop: space.sm + space.xxs, paddingBottom: space.md },
}));
