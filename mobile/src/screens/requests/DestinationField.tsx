import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Banner } from '../../components/feedback/Banner';
import { Field } from '../../components/form/Field';
import { Row } from '../../components/rows/Row';
import { useLibrary } from '../../state/library/useLibrary';
import { useIsFolderShared } from '../../state/requests/queries';
import { useWorkspace } from '../../state/workspaces/useWorkspace';
import { FolderPickerSheet } from '../library/FolderPickerSheet';

interface Props {
  folderId: string | null;
  onChange(folderId: string | null): void;
}

export function DestinationField({ folderId, onChange }: Props): ReactNode {
  const { t } = useTranslation(['requests', 'common']);
  const [isPicking, setPicking] = useState(false);
  const isShared = useIsFolderShared(folderId);
  const folders = useLibrary().path(folderId);
  const above = [
    useWorkspace().name,
    t('common:places.library'),
    ...folders.map((folder) => folder.name),
  ];
  const name = above.pop() ?? '';

  return (
    <>
      <Field label={t('form.destination')}>
        <Group>
          <Row
            chevron
            icon="folder-outline"
            title={name}
            subtitle={above.join(' › ')}
            aria-label={t('form.changeDestination', { name })}
            onPress={() => setPicking(true)}
          />
        </Group>
      </Field>
      {isShared && (
        <Banner
          tone="warning"
          icon="link-outline"
          title={t('form.sharedTitle')}
          message={t('form.sharedMessage')}
        />
      )}
      <FolderPickerSheet
        visible={isPicking}
        onClose={() => setPicking(false)}
        title={t('form.pickTitle')}
        actionLabel={(folderName) => t('form.pickAction', { name: folderName })}
        initialFolderId={folderId}
        onPick={onChange}
      />
    </>
  );
}
