import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/content/IconTile';
import { ButtonFace, pillTarget } from '../../components/controls/Button';
import { Menu } from '../../components/controls/Menu';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useUploads } from '../../state/uploads/useUploads';
import { PICKERS } from './useUploadMenu';

/** Asks for the files that the queue can no longer reach, as after a browser's reload. */
export function FindAgain({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('uploads');
  const { findAgain } = useUploads();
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
      <Menu label={t('findAgain.action')} items={items} style={pillTarget}>
        <ButtonFace small label={t('findAgain.action')} />
      </Menu>
    </Stack>
  );
}
