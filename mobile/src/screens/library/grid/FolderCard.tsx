import type { FolderItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../locales/format';
import { useIsWhollyKept } from '../../../state/kept/useKept';
import { useSummary } from '../../../state/library/useLibrary';
import { makeStyles, radius, size, space, wash } from '../../../theme';
import { Thumbnail } from '../../previews/Thumbnail';
import { describeContents } from '../describeContents';
import { ItemPicture } from '../ItemPicture';

interface Props {
  folder: FolderItem;
}

function FolderWords({ folder }: Props): ReactNode {
  const { t } = useTranslation(['library', 'requests', 'kept']);
  const summary = useSummary(folder);
  const isKept = useIsWhollyKept(folder.id);
  return (
    <Stack grow gap="xxs">
      <Text variant="rowTitle" numberOfLines={6}>
        {folder.name}
      </Text>
      <Text variant="detail" color="faint" numberOfLines={2}>
        {joinFacts(
          summary ? describeContents(summary) : t('folder'),
          folder.isHeld && t('requests:held.mark'),
          isKept && t('kept:title'),
        )}
      </Text>
    </Stack>
  );
}

export function FolderCard({ folder, hasMark }: Props & { hasMark: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Stack row style={[styles.card, hasMark && styles.besideMark]}>
      <ItemPicture item={folder} />
      <FolderWords folder={folder} />
    </Stack>
  );
}

/** The large card, for where there are no photos to share the page with. */
export function FolderCover({ folder }: Props): ReactNode {
  const styles = useStyles();
  const photo = useSummary(folder)?.covers[0];
  return (
    <View style={styles.cover}>
      <Stack center style={styles.picture}>
        {photo ? (
          <Thumbnail file={photo} />
        ) : (
          <Icon name="folder" size={space.xxl} color="accent" />
        )}
      </Stack>
      <Stack row style={styles.words}>
        <FolderWords folder={folder} />
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  besideMark: { paddingRight: size.touch - space.xs },
  cover: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  picture: { aspectRatio: 3 / 2, backgroundColor: wash(colors.accent) },
  words: { padding: space.md },
}));
