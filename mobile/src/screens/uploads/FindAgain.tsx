import { allUploads } from '@glassine/core/uploads/queue/snapshot';
import type { Upload } from '@glassine/core/uploads/queue/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/content/IconTile';
import { Button, ButtonFace, pillTarget } from '../../components/controls/Button';
import { Menu } from '../../components/controls/Menu';
import { toast } from '../../components/feedback/toast';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../services/useServices';
import { useUploadQueue, useUploads } from '../../state/uploads/useUploads';
import { PICKERS } from './useUploadMenu';

const lacksPermission = ({ cause }: Upload): boolean => cause === 'not_allowed';

/** Asks for the files that the queue can no longer reach, as after a browser's reload. */
export function FindAgain({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('uploads');
  const { findAgain, queue } = useUploads();
  const { folders } = useServices().uploader;
  const needsOnlyPermission = allUploads(useUploadQueue()).some(lacksPermission);

  async function allow(): Promise<void> {
    await folders?.allowUploads();
    queue.retryAll(lacksPermission);
  }

  const items = PICKERS.map(({ kind, icon }) => ({
    label: t(`findAgain.${kind}`),
    icon,
    onSelect: () => void findAgain(kind),
  }));
  return (
    <Stack row>
      <IconTile icon="folder-open-outline" tone="warning" />
      <Stack grow gap="xxs">
        <Text>{t('findAgain.title', { count })}</Text>
        <Text variant="detail" color="muted">
          {t('findAgain.message')}
        </Text>
      </Stack>
      {needsOnlyPermission ? (
        <Button small label={t('findAgain.allow')} onPress={() => allow().catch(toast.error)} />
      ) : (
        <Menu label={t('findAgain.action')} items={items} style={pillTarget}>
          <ButtonFace small label={t('findAgain.action')} />
        </Menu>
      )}
    </Stack>
  );
}
