import { hasPicture } from '@glassine/core/library/item';
import type { DeletedItem } from '@glassine/core/library/library';
import { formatBytes } from '@glassine/core/rules/sizes';
import { daysLeft } from '@glassine/core/trash/retention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Row } from '../../components/rows/Row';
import { Stack } from '../../components/Stack';
import { joinFacts } from '../../locales/format';
import { useItem } from '../../state/library/useLibrary';
import { useIsWide } from '../../theme';
import { ItemPicture } from '../library/ItemPicture';
import { shortened } from '../library/shortened';
import type { TrashActions } from './useTrashActions';

const SOON_DAYS = 3;
/** In a narrower window, a worded button would leave the name no room. */
const WORDED_FROM = 360;

function RestoreButton({ name, onPress }: { name: string; onPress(): void }): ReactNode {
  const { t } = useTranslation('trash');
  const { width, fontScale } = useWindowDimensions();
  const label = t('restoreItem', { name });
  return width / fontScale < WORDED_FROM ? (
    <IconButton icon="arrow-undo-outline" label={label} onPress={onPress} />
  ) : (
    <Button small variant="secondary" label={t('restore')} aria-label={label} onPress={onPress} />
  );
}

export function DeletedRow({
  deleted,
  restore,
  purge,
}: TrashActions & { deleted: DeletedItem }): ReactNode {
  const { t } = useTranslation(['trash', 'library']);
  const { item, contents, files, sizeBytes } = deleted;
  const { name } = item;
  const days = daysLeft(deleted.deletedAt, Date.now());
  const parent = useItem(useIsWide() ? item.parentId : null);
  const origin = parent && t('from', { folder: shortened(parent.name) });
  const holds =
    item.kind === 'folder' ? t('library:files', { count: files }) : formatBytes(sizeBytes);
  return (
    <Row
      title={name}
      subtitle={joinFacts(t('daysLeft', { count: days }), holds.replace(' ', '\u00a0'), origin)}
      subtitleColor={days <= SOON_DAYS ? 'warning' : 'faint'}
      leading={<ItemPicture item={item} cover={contents.find(hasPicture)} />}
      action={
        restore && (
          <Stack row gap="xxs">
            <RestoreButton name={name} onPress={() => restore([deleted])} />
            {purge && (
              <IconButton
                icon="trash-outline"
                color="danger"
                label={t('deleteItem', { name })}
                onPress={() => purge([deleted])}
              />
            )}
          </Stack>
        )
      }
    />
  );
}
