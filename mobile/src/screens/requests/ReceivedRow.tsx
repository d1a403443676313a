import type { ReceivedFile } from '@glassine/core/api/contracts/requests';
import { isFile, type FileItem } from '@glassine/core/library/item';
import { groupBy } from '@glassine/core/lists';
import type { FileRequest } from '@glassine/core/requests/fileRequest';
import { onlyHeld } from '@glassine/core/requests/held';
import { formatBytes } from '@glassine/core/rules/sizes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupCell } from '../../components/content/Card';
import { Row } from '../../components/rows/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatAgo, joinFacts } from '../../locales/format';
import { useLibrary } from '../../state/library/useLibrary';
import { askToRelease } from '../../state/requests/held';
import { useAttempt } from '../../state/useAttempt';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { useViewer } from '../../state/viewer/useViewer';
import { MenuButton } from '../../components/controls/Menu';
import { useSave } from '../../state/downloads/useSave';
import { size, space } from '../../theme';
import { ItemPicture } from '../library/ItemPicture';

export interface Received {
  file: ReceivedFile;
  /** Everything from the same sender, and this file's place in it. */
  group: ReceivedFile[];
  index: number;
}

export function bySender(files: ReceivedFile[]): Received[] {
  return [...groupBy(files, ({ senderId }) => senderId).values()].flatMap((group) =>
    group.map((file, index) => ({ file, group, index })),
  );
}

const ABSENCES = {
  arriving: { icon: 'hourglass-outline', tone: 'muted' },
  removed: { icon: 'trash-outline', tone: 'muted' },
  unreadable: { icon: 'alert-circle-outline', tone: 'warning' },
} as const;

function SenderMenu({ sender, files }: { sender: string; files: FileItem[] }): ReactNode {
  const { t } = useTranslation('requests');
  const saveChoices = useSave();
  const attempt = useAttempt();
  const open = useWorkspaceHub().open(files[0]?.workspaceId ?? '');
  if (!open) return null;
  const held = onlyHeld(files);
  const release = {
    label: t('held.release'),
    icon: 'eye-outline' as const,
    onSelect: () => attempt(() => askToRelease(open, held)),
  };
  const items = [...saveChoices(files), ...(held.length > 0 ? [release] : [])];
  return <MenuButton label={t('detail.actionsFor', { sender })} items={items} />;
}

/** One received file. A sender's first also carries their heading. */
export function ReceivedRow({
  file,
  group,
  index,
  request,
  onShow,
}: Received & { request: FileRequest; onShow(fileId: string): void }): ReactNode {
  const { t } = useTranslation('requests');
  const library = useLibrary(request.workspaceId);
  const viewer = useViewer();
  const item = library.get(file.id);
  const sender = file.sender ?? t('detail.someone');
  const folder = library.path(item?.parentId ?? null).at(-1);
  const subtitle = joinFacts(
    formatBytes(file.sizeBytes),
    formatAgo(file.receivedAt),
    folder?.id !== request.folderId && folder?.name,
    item?.isHeld && t('held.mark'),
  );
  const sendersFiles = (): FileItem[] => group.map(({ id }) => library.get(id)).filter(isFile);
  const absence = file.isUnreadable ? 'unreadable' : file.isDeleted ? 'removed' : 'arriving';

  return (
    <>
      {index === 0 && (
        <Stack row style={styles.heading}>
          <Stack grow gap="xxs">
            <Text role="heading" aria-level={2} variant="section">
              {t('detail.from', { sender })}
            </Text>
          </Stack>
          <Text variant="detail" color="faint">
            {t('files', { count: group.length })}
          </Text>
          <SenderMenu sender={sender} files={sendersFiles()} />
        </Stack>
      )}
      <GroupCell index={index} count={group.length}>
        {isFile(item) ? (
          <Row
            title={item.name}
            subtitle={subtitle}
            leading={<ItemPicture opensViewer item={item} />}
            onPress={() => viewer.open({ files: sendersFiles(), fileId: item.id, onShow })}
          />
        ) : (
          <Row {...ABSENCES[absence]} title={t(`detail.${absence}`)} subtitle={subtitle} />
        )}
      </GroupCell>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.touch, marginTop: space.lg, marginBottom: space.xxs, gap: space.xs },
});
