import type { FolderItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSummary } from '../../../state/library/useLibrary';
import { makeStyles, radius, size, space } from '../../../theme';
import { ItemPicture } from '../ItemPicture';

export function FolderCard({
  folder,
  hasMark,
}: {
  folder: FolderItem;
  hasMark: boolean;
}): ReactNode {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const summary = useSummary(folder);
  return (
    <Stack row style={[styles.card, hasMark && styles.besideMark]}>
      <ItemPicture item={folder} />
      <Stack grow gap="xxs">
        <Text variant="rowTitle" numberOfLines={1}>
          {folder.name}
        </Text>
        <Text variant="detail" color="faint" numberOfLines={1}>
          {summary ? t('items', { count: summary.files + summary.folders }) : t('folder')}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: space.sm, borderRadius: radius.field, backgroundColor: colors.card },
  besideMark: { paddingRight: size.touch - space.xs },
}));
