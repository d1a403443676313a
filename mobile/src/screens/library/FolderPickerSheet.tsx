import { isFolder } from '@glassine/core/library/item';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupCell } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { List } from '../../components/List';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { useFolderItems } from '../../state/library/useFolderItems';
import { useAttempt } from '../../state/useAttempt';
import { useWorkspace, useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { space } from '../../theme';
import { askForNewFolder, folderName } from './actions/organise';
import { ItemLine } from './ItemLine';
import { PickerBody } from './PickerBody';

interface Props {
  visible: boolean;
  onClose(): void;
  onClosed?(): void;
  workspaceId?: string;
  title: string;
  actionLabel(folderName: string): string;
  initialFolderId?: string | null;
  /** Folders that cannot be entered, such as the ones being moved. */
  hiddenIds?: ReadonlySet<string>;
  /** Why a folder cannot be picked, if it cannot. */
  refusalFor?(folderId: string | null): string | undefined;
  onPick(folderId: string | null): void;
}

/** Drills down through folders. Its button names the one that it has reached. */
export function FolderPickerSheet(props: Props): ReactNode {
  const { visible, onClose, workspaceId, title, initialFolderId = null, hiddenIds } = props;
  const { t } = useTranslation('library');
  const attempt = useAttempt();
  const current = useWorkspace();
  const open = useWorkspaceHub().open(workspaceId ?? current.id);
  const [enteredId, enter] = useState<string | null>();
  const folderId = enteredId === undefined ? initialFolderId : enteredId;
  const { library, items: folders = [] } = useFolderItems(folderId, workspaceId, isFolder);
  const shown = folders.filter(({ id }) => !hiddenIds?.has(id));
  const refusal = props.refusalFor?.(folderId);

  async function addFolder(): Promise<void> {
    const folder = open && (await askForNewFolder(open, folderId));
    if (folder) enter(folder.id);
  }

  const footer = (
    <>
      {refusal && (
        <Text role="status" variant="detail" color="muted" align="center">
          {refusal}
        </Text>
      )}
      <Button
        label={props.actionLabel(folderName(library, folderId))}
        disabled={refusal !== undefined}
        onPress={() => {
          props.onPick(folderId);
          onClose();
        }}
      />
    </>
  );

  return (
    <Sheet
      fill
      visible={visible}
      title={title}
      footer={footer}
      onClose={onClose}
      onClosed={() => {
        enter(undefined);
        props.onClosed?.();
      }}
    >
      <PickerBody
        workspaceId={workspaceId}
        folderId={folderId}
        onOpen={enter}
        action={<TextButton label={t('newFolder.title')} onPress={() => attempt(addFolder)} />}
        emptyTitle={shown.length === 0 && t('picker.noFolders')}
      >
        <List
          key={folderId}
          data={shown}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingHorizontal: space.lg }}
          renderItem={({ item, index }) => (
            <GroupCell index={index} count={shown.length}>
              <ItemLine chevron item={item} aria-label={item.name} onPress={() => enter(item.id)} />
            </GroupCell>
          )}
        />
      </PickerBody>
    </Sheet>
  );
}
