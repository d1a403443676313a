import { isAtLeast } from '@glassine/core/rules/roles';
import { formatBytes } from '@glassine/core/rules/sizes';
import type { PlannedCopy } from '@glassine/core/team/copyPlan';
import { sourceFromItem } from '@glassine/core/uploads/librarySource';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Banner } from '../../components/feedback/Banner';
import { FieldNote } from '../../components/form/Field';
import { Row } from '../../components/rows/Row';
import { Sheet } from '../../components/sheet/Sheet';
import { joinFacts } from '../../locales/format';
import { useAccount } from '../../state/accounts/useAccount';
import { useUploads } from '../../state/uploads/useUploads';
import { useWorkspaces } from '../../state/workspaces/useWorkspace';

export function CopySheet({
  copies,
  onClose,
}: {
  copies: PlannedCopy[];
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('team');
  const account = useAccount();
  const { upload } = useUploads();
  const targets = useWorkspaces().filter(
    ({ id, role }) => id !== copies[0]?.file.workspaceId && isAtLeast(role, 'editor'),
  );
  const bytes = copies.reduce((sum, { file }) => sum + file.sizeBytes, 0);
  // The queue may have a question of its own, which iOS shows only once this sheet has gone.
  const chosen = useRef<() => unknown>(undefined);

  function choose(workspaceId: string): void {
    const files = copies.map(({ file, folders }) => ({
      ...sourceFromItem(account, file),
      folders,
    }));
    chosen.current = () => upload({ workspaceId, folderId: null }, files);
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
      {targets.length === 0 ? (
        <Banner message={t('copy.nowhere')} />
      ) : (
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
        </Group>
      )}
      <FieldNote hint={t('copy.hint')} />
    </Sheet>
  );
}
