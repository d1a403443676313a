import { hasPicture } from '@glassine/core/library/item';
import type { DeletedItem } from '@glassine/core/library/library';
import { formatBytes } from '@glassine/core/rules/sizes';
import { daysLeft } from '@glassine/core/trash/retention';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Row } from '../../components/rows/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { joinFacts } from '../../locales/format';
import { space } from '../../theme';
import { ItemPicture } from '../library/ItemPicture';
import type { TrashActions } from './useTrashActions';

const SOON_DAYS = 3;
/** In a narrower window, buttons beside the name would leave it no room. */
const BESIDE_FROM = 560;

export function DeletedRow({
  deleted,
  origin,
  restore,
  purge,
}: TrashActions & { deleted: DeletedItem; origin: string[] | null | undefined }): ReactNode {
  const { t } = useTranslation(['trash', 'library']);
  const { item, contents, files, sizeBytes } = deleted;
  const { name } = item;
  const days = daysLeft(deleted.deletedAt, Date.now());
  const from = origin?.length
    ? t('from', { folders: origin.join(' › ') })
    : t(origin ? 'fromRoot' : 'fromGone');
  const holds =
    item.kind === 'folder' ? t('library:files', { count: files }) : formatBytes(sizeBytes);
  const { width, fontScale } = useWindowDimensions();
  const isRoomy = width / fontScale >= BESIDE_FROM;
  const restoreButton = restore && (
    <Button
      small
      variant="secondary"
      label={t('restore')}
      aria-label={t('restoreItem', { name })}
      onPress={() => restore([deleted])}
    />
  );
  return (
    <Row
      title={name}
      subtitle={joinFacts(t('daysLeft', { count: days }), holds.replace(' ', '\u00a0'))}
      subtitleColor={days <= SOON_DAYS ? 'warning' : 'faint'}
      leading={<ItemPicture item={item} cover={contents.find(hasPicture)} />}
      action={
        <Stack row gap="xxs">
          {isRoomy && restoreButton}
          {purge && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('deleteItem', { name })}
              onPress={() => purge([deleted])}
            />
          )}
        </Stack>
      }
    >
      <Text variant="detail" color="faint">
        {from}
      </Text>
      {!isRoomy && restoreButton && (
        <Stack row style={styles.below}>
          {restoreButton}
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ below: { marginTop: space.xs } });
