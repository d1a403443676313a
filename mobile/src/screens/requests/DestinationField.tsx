import { OWN_FOLDER } from '@glassine/core/requests/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Banner } from '../../components/feedback/Banner';
import { Field } from '../../components/form/Field';
import { Row } from '../../components/rows/Row';
import { SettingRow } from '../../components/rows/SettingRow';
import { useLibrary } from '../../state/library/useLibrary';
import { useIsFolderShared } from '../../state/requests/held';
import { useOpenWorkspace } from '../../state/workspaces/useWorkspace';
import { FolderPickerSheet } from '../library/FolderPickerSheet';

interface Props {
  /** The request's, which names a folder of its own. */
  title: string;
  folderId: string | null;
  onChange(folderId: string | null): void;
}

export function DestinationField({ title, folderId, onChange }: Props): ReactNode {
  const { t } = useTranslation(['requests', 'common']);
  const [isPicking, setPicking] = useState(false);
  const open = useOpenWorkspace();
  const isOwn = folderId === OWN_FOLDER;
  const chosenId = isOwn ? null : folderId;
  const isShared = useIsFolderShared(open, chosenId);
  const folders = useLibrary().path(chosenId);
  const names = isOwn
    ? [title.trim() || t('form.ownFolder')]
    : folders.map((folder) => folder.name);
  const above = [open.workspace.name, t('common:places.library'), ...names];
  const name = above.pop() ?? '';
  const place = above.join(' › ');

  return (
    <>
      <Field label={t('form.destination')}>
        <Group>
          <Row
            chevron
            icon="folder-outline"
            title={name}
            subtitle={isOwn ? t('form.ownFolderIn', { place }) : place}
            aria-label={t('form.changeDestination', { name })}
            onPress={() => setPicking(true)}
          />
          {!isOwn && (
            <SettingRow
              icon="add"
              label={t('form.useOwnFolder')}
              trailing={null}
              onPress={() => onChange(OWN_FOLDER)}
            />
          )}
        </Group>
      </Field>
      {isShared && (
        <Banner
          icon="eye-off-outline"
          title={t('form.sharedTitle')}
          message={t('form.sharedMessage')}
        />
      )}
      <FolderPickerSheet
        visible={isPicking}
        onClose={() => setPicking(false)}
        title={t('form.pickTitle')}
        actionLabel={(folderName) => t('form.pickAction', { name: folderName })}
        initialFolderId={chosenId}
        onPick={onChange}
      />
    </>
  );
}
