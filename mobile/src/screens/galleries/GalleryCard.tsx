import { coverOf } from '@glassine/core/galleries/cover';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Pill } from '../../components/content/Pill';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/rows/Row';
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

interface Summary {
  facts: string;
  picture: ReactNode;
  pills: ReactNode;
  onPress(): void;
}

function useSummary(gallery: Gallery): Summary {
  const { t } = useTranslation(['galleries', 'clients']);
  const navigation = useAppNavigation();
  const { id, itemCount, publishedAt, isPaused, archivedAt, focalPoint } = gallery;
  const { unread, line } = useGalleryNews(id);
  const hasEnded = useHasEnded(gallery);
  const cover = coverOf(gallery, useLibrary(gallery.workspaceId));
  const elsewhere = useOtherWorkspaceName(gallery.workspaceId);
  const photos = t('photoCount', { count: itemCount });
  const status =
    publishedAt === null ? photos : (line ?? joinFacts(photos, formatAgo(publishedAt)));

  return {
    facts: joinFacts(elsewhere, status),
    picture: cover ? (
      <Thumbnail file={cover} focalPoint={focalPoint} />
    ) : (
      <Icon name="images-outline" size={space.xxl} color="faint" />
    ),
    pills: (
      <>
        {archivedAt ? <Pill label={t('clients:list.states.archived')} /> : null}
        {isPaused && <Pill tone="warning" label={t('clients:list.states.paused')} />}
        {publishedAt === null && !isPaused && <Pill label={t('draft')} />}
        {hasEnded && <Pill label={t('ended')} />}
        {unread > 0 && <Pill tone="news" label={t('unread', { count: unread })} />}
      </>
    ),
    onPress: () => navigation.navigate('Gallery', unread > 0 ? { id, tab: 'activity' } : { id }),
  };
}

export function GalleryCard({
  gallery,
  style,
}: {
  gallery: Gallery;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  const { facts, picture, pills, onPress } = useSummary(gallery);
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      <Stack gap="xxs" style={styles.words}>
        <Text variant="rowTitle">{gallery.title}</Text>
        <Text variant="detail" color="faint" numberOfLines={1}>
          {facts}
        </Text>
      </Stack>
      <Stack center style={styles.cover}>
        {picture}
        <Stack row gap="xs" style={styles.pills}>
          {pills}
        </Stack>
      </Stack>
    </Touchable>
  );
}

/** For a client's page, whose own cover a card would repeat. */
export function GalleryRow({ gallery }: { gallery: Gallery }): ReactNode {
  const { t } = useTranslation('clients');
  const styles = useStyles();
  const { facts, picture, pills, onPress } = useSummary(gallery);
  const isOpen = !useHasEnded(gallery) && gallery.publishedAt !== null;
  return (
    <Row
      title={gallery.title}
      subtitle={facts}
      leading={
        <Stack center style={styles.smallCover}>
          {picture}
        </Stack>
      }
      onPress={onPress}
    >
      <Stack row wrap gap="xs" style={styles.below}>
        {isOpen && <Pill tone="success" label={t('list.states.published')} />}
        {pills}
      </Stack>
    </Row>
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
  smallCover: {
    width: 112,
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.fill,
  },
  below: { marginTop: space.xs },
  pills: { position: 'absolute', top: space.md, right: space.md },
  words: { paddingHorizontal: space.lg, paddingTop: space.sm + space.xxs, paddingBottom: space.md },
}));
