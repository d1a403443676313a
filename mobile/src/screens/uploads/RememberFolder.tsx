import { rememberFolder } from '@glassine/core/uploads/picking/rememberFolder';
import type { BatchView } from '@glassine/core/uploads/queue/snapshot';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { toast } from '../../components/feedback/toast';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../services/useServices';
import { useUploads } from '../../state/uploads/useUploads';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';

/**
 * The one folder picker that gives every file gives no handle, so that is offered afterwards. It stays
 * out of the tray, where it would read as a step that the upload needs.
 */
export function RememberFolder({ batch }: { batch: BatchView }): ReactNode {
  const { t } = useTranslation('uploads', { keyPrefix: 'remember' });
  const { folders } = useServices().uploader;
  const { queue } = useUploads();
  const open = useWorkspaceHub().open(batch.targetId);
  const { mutateAsync, isPending } = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const picked = await folders?.pick();
      if (!picked || !open) return;
      if (await rememberFolder(queue, open.library, batch, picked)) toast.success(t('done'));
      else toast.info(t('otherFolder'));
    },
  });
  const isGoing = batch.tally.unfinished > 0;
  const gain = isGoing ? (batch.gallery ? 'restart' : 'both') : !batch.gallery && 'empty';
  if (!folders || !gain || batch.stopped || batch.folderPickedInto === undefined) return null;
  return (
    <>
      <Divider />
      <Stack row>
        <Stack grow>
          <Text variant="detail" color="muted">
            {t(gain)}
          </Text>
        </Stack>
        <Button
          small
          variant="secondary"
          label={t('action')}
          busy={isPending}
          onPress={() => mutateAsync().catch(toast.error)}
        />
      </Stack>
    </>
  );
}
