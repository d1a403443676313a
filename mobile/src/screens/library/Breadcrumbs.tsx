import type { FolderItem } from '@glassine/core/library/item';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Menu } from '../../components/controls/Menu';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles, radius, size, space, wash } from '../../theme';
import { folderMark } from './desktop/desktopMarks';
import { lineTarget } from './lineTarget';
import { cutShort } from './shortened';

/** Crumbs shrink in proportion, so one very long name would squeeze the others to nothing. */
const CRUMB_CHARACTERS = 24;

interface Props {
  path: readonly FolderItem[];
  /** Whether the path ends in the folder on screen, which is then no link. */
  endsHere?: boolean;
  /** With more folders than this, the upper ones fold into a menu. */
  most?: number;
  litId?: string | null;
  onOpen(folderId: string | null): void;
}

export function Breadcrumbs({ path, endsHere = true, most = 2, litId, onOpen }: Props): ReactNode {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const folded = path.slice(0, -most).map(({ id, name }) => ({
    label: name,
    icon: 'folder-outline' as const,
    onSelect: () => onOpen(id),
  }));
  const hereId = endsHere ? (path.at(-1)?.id ?? null) : undefined;
  const chevron = <Icon name="chevron-forward" size={space.md} color="faint" />;

  const crumb = (id: string | null, name: string): ReactNode =>
    id === hereId ? (
      <Text variant="label" numberOfLines={1} style={styles.here}>
        {cutShort(name, CRUMB_CHARACTERS)}
      </Text>
    ) : (
      <Touchable onPress={() => onOpen(id)} style={[lineTarget, styles.link]} {...folderMark(id)}>
        <Text
          variant="detail"
          color={id === litId ? 'accent' : 'faint'}
          numberOfLines={1}
          style={[styles.name, id === litId && styles.lit]}
        >
          {cutShort(name, CRUMB_CHARACTERS)}
        </Text>
      </Touchable>
    );

  return (
    <View role="navigation" aria-label={t('breadcrumbs')} style={styles.trail}>
      <View>{crumb(null, t('title'))}</View>
      {folded.length > 0 && (
        <>
          {chevron}
          <Menu label={t('foldersAbove')} items={folded} style={[lineTarget, styles.folded]}>
            <Icon name="ellipsis-horizontal" size={space.lg} color="faint" />
          </Menu>
        </>
      )}
      {path.slice(-most).map(({ id, name }) => (
        <Fragment key={id}>
          {chevron}
          {crumb(id, name)}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  trail: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.xs,
  },
  link: { flexShrink: 1 },
  name: { paddingHorizontal: space.xs, borderRadius: radius.thumbnail },
  lit: { backgroundColor: wash(colors.accent) },
  // The title repeats this name, so it gives way first.
  here: { flexShrink: 1e6, minWidth: size.touch, paddingHorizontal: space.xs },
  folded: { paddingHorizontal: space.sm },
}));
