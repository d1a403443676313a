import { formatBytes } from '@glassine/core/rules/sizes';
import { avoidShared } from '@glassine/core/sharing/avoidShared';
import { copySources, type PlannedCopy } from '@glassine/core/team/copyPlan';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { toast } from '../../components/feedback/toast';
import { FieldNote } from '../../components/form/Field';
import { Row } from '../../components/rows/Row';
import { Sheet } from '../../components/sheet/Sheet';
import { joinFacts } from '../../locales/format';
import { useUploads } from '../../state/uploads/useUploads';
import { useEditableWorkspaces, useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { useNewWorkspace } from '../workspaces/useNewWorkspace';

export function CopySheet({
  copies,
  emptyFolders,
  onClose,
}: {
  copies: PlannedCopy[];
  emptyFolders: string[][];
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('team');
  const hub = useWorkspaceHub();
  const { upload } = useUploads();
  const targets = useEditableWorkspaces().filter(({ id }) => id !== copies[0]?.file.workspaceId);
  const bytes = copies.reduce((sum, { file }) => sum + file.sizeBytes, 0);
  // The queue may have a question of its own, which iOS shows only once this sheet has gone.
  const chosen = useRef<() => unknown>(undefined);
  const newWorkspace = useNewWorkspace(choose);

  async function copyTo(target: OpenWorkspace): Promise<void> {
    const folders = emptyFolders.map(await avoidShared(target, null));
    await upload(
      { workspaceId: target.workspace.id, folderId: null },
      copySources(target, copies),
      folders,
    );
  }

  function choose(workspaceId: string): void {
    const target = hub.open(workspaceId);
    chosen.current = () => target && copyTo(target).catch(toast.error);
    onClose();
  }

  function start(): void {
    chosen.current?.();
    chosen.current = undefined;
  }

  return (
    <Sheet
      visible={copies.length > 0}
      title={t('copy.title')}
      subtitle={joinFacts(t('copy.files', { count: copies.length }), formatBytes(bytes))}
      onClose={onClose}
      onClosed={start}
    >
      <Group>
        {targets.map(({ id, name, role, ownerName }) => (
          <Row
            key={id}
            chevron
            icon="albums-outline"
            title={name}
            subtitle={role === 'owner' ? t('copy.yours') : ownerName}
            onPress={() => choose(id)}
          />
        ))}
        <Row icon="add" title={newWorkspace.label} onPress={newWorkspace.onPress} />
      </Group>
      <FieldNote hint={t('copy.hint')} />
    </Sheet>
  );
}
