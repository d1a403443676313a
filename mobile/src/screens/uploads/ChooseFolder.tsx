import { tooDeep } from '@glassine/core/rules/depth';
import { findTooDeep } from '@glassine/core/uploads/picking/placeFiles';
import { redirect } from '@glassine/core/uploads/picking/queuePicked';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/content/IconTile';
import { Button } from '../../components/controls/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLibrary } from '../../state/library/useLibrary';
import { useUploads } from '../../state/uploads/useUploads';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { FolderPickerSheet } from '../library/FolderPickerSheet';
import type { PlacedUpload } from './useQueueControls';

/** Offers another folder to files whose own was deleted, for one workspace at a time. */
export function ChooseFolder({ withoutFolder }: { withoutFolder: PlacedUpload[] }): ReactNode {
  const { t } = useTranslation('uploads');
  const { queue } = useUploads();
  const [isChoosing, setChoosing] = useState(false);
  const { workspaceId = '', upload: first } = withoutFolder[0] ?? {};
  const open = useWorkspaceHub().open(workspaceId);
  const library = useLibrary(workspaceId);
  const uploads = withoutFolder.flatMap((one) =>
    one.workspaceId === workspaceId ? one.upload : [],
  );
  const sources = uploads.map(({ source }) => source);
  const goneId = first?.folderId;
  const isRestorable = useMemo(
    () =>
      library
        .deleted()
        .some(({ item, contents }) => [item, ...contents].some(({ id }) => id === goneId)),
    [goneId, library],
  );

  return (
    <Stack row>
      <IconTile icon="folder-open-outline" tone="warning" />
      <Stack grow gap="xxs">
        <Text>{t('chooseFolder.title', { count: uploads.length })}</Text>
        <Text variant="detail" color="muted">
          {t(isRestorable ? 'chooseFolder.restorable' : 'chooseFolder.purged')}
        </Text>
      </Stack>
      <Button small label={t('chooseFolder.action')} onPress={() => setChoosing(true)} />
      <FolderPickerSheet
        visible={isChoosing}
        workspaceId={workspaceId}
        title={t('chooseFolder.sheet')}
        actionLabel={(folder) => t('chooseFolder.confirm', { folder })}
        refusalFor={(id) =>
          findTooDeep(library, id, sources).length > 0 ? tooDeep().message : undefined
        }
        onPick={(folderId) => open && redirect({ queue, open, folderId }, uploads)}
        onClose={() => setChoosing(false)}
      />
    </Stack>
  );
}
