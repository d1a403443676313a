import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { IconTile } from '../../../components/content/IconTile';
import { Button } from '../../../components/controls/Button';
import { toast } from '../../../components/feedback/toast';
import { Row } from '../../../components/rows/Row';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/useServices';
import { TiedFoldersContext, useTiedFolder } from '../../../state/uploads/useTiedFolders';
import type { Photos } from '../photos/usePhotos';
import { lastLookOf } from './FolderNotice';

/** Ties the gallery to a folder, changes how, or unties it. */
export function KeepInStepSheet({
  photos: { gallery, editor, setOpenStep },
}: {
  photos: Photos;
}): ReactNode {
  const { t } = useTranslation('folders');
  const { folders } = useServices().uploader;
  const ties = use(TiedFoldersContext);
  const tied = useTiedFolder(gallery.id);
  const closing = useClosing(() => setOpenStep(null));
  const [showsAtOnce, setShowsAtOnce] = useState(tied?.showsAtOnce ?? false);

  async function choose(): Promise<void> {
    const folder = await folders?.keep();
    if (!folder) return;
    closing.onClose();
    const workspaceId = editor.open.workspace.id;
    await ties?.save({ ...folder, workspaceId, galleryId: gallery.id, showsAtOnce });
  }

  function switchTo(value: boolean): void {
    setShowsAtOnce(value);
    if (tied) ties?.save({ ...tied, showsAtOnce: value }).catch(toast.error);
  }

  async function stop(): Promise<void> {
    closing.onClose();
    await ties?.untie(gallery.id);
    toast.success(t('stopped'));
  }

  return (
    <Sheet
      {...closing}
      title={t('title')}
      leading={<IconTile icon="sync-outline" tone="accent" />}
      footer={
        <>
          <Button
            variant={tied ? 'secondary' : 'primary'}
            label={t(tied ? 'another' : 'choose')}
            onPress={() => choose().catch(toast.error)}
          />
          {tied && (
            <Button variant="plain" label={t('stop')} onPress={() => stop().catch(toast.error)} />
          )}
        </>
      }
    >
      {!tied && <Text color="muted">{t('about')}</Text>}
      <Group>
        {tied && <Row icon="folder-outline" title={tied.name} subtitle={lastLookOf(tied)} />}
        <SwitchRow
          label={t('showsAtOnce')}
          hint={t(gallery.publishedAt === null ? 'showsAtOnceHintDraft' : 'showsAtOnceHint')}
          value={showsAtOnce}
          onChange={switchTo}
        />
      </Group>
      <Text variant="detail" color="muted">
        {t('unlisted')}
      </Text>
    </Sheet>
  );
}
