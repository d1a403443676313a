import { awaitsOriginal, isFile, type FileItem, type Item } from '@glassine/core/library/item';
import { isAtLeast } from '@glassine/core/rules/roles';
import { finishOriginals } from '@glassine/core/uploads/picking/awaitedOriginals';
import { allUploads } from '@glassine/core/uploads/queue/snapshot';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { useLibrary } from '../../state/library/useLibrary';
import { useAppSelector } from '../../state/store';
import { whereOriginalsQuestion } from '../../state/uploads/questions';
import { useUploads } from '../../state/uploads/useUploads';
import { holderOf } from './words';

interface Props {
  open: OpenWorkspace;
  style?: StyleProp<ViewStyle>;
}

/** Leaves out this device's own uploads, which the tray tells of. */
export function useHeldElsewhere(awaited: FileItem[]): FileItem[] {
  const queue = useAppSelector((state) => (awaited.length > 0 ? state.uploadQueue : null));
  const queued = new Set(
    queue && allUploads(queue).flatMap((one) => [one.fileId, one.supersededId]),
  );
  return awaited.filter(({ id }) => !queued.has(id));
}

/** Gives the function that asks for files, and sends those that photos are waiting for. */
export function useFinishOriginals(open: OpenWorkspace): () => void {
  const { t } = useTranslation('uploads', { keyPrefix: 'awaited' });
  const { ask, choose, pickingFor } = useUploads();
  async function finish(): Promise<void> {
    const kind = await ask(whereOriginalsQuestion());
    const files = kind ? (await choose(kind)).files : [];
    if (files.length === 0) return;
    const found = await finishOriginals(pickingFor(open, open.workspace.name), files);
    if (found === 0) toast.info(t('noMatch'));
  }
  return () => void finish().catch(toast.error);
}

function HeldElsewhere({ open, awaited, style }: Props & { awaited: FileItem[] }): ReactNode {
  const { t } = useTranslation('uploads', { keyPrefix: 'awaited' });
  const action = { label: t('finish'), onPress: useFinishOriginals(open) };
  const elsewhere = useHeldElsewhere(awaited);
  const count = elsewhere.length;
  if (count === 0) return null;

  const devices = [...new Set(elsewhere.map(holderOf))].join(', ');
  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        title={t('title', { count })}
        message={t('message', { count, devices })}
        action={isAtLeast(open.workspace.role, 'editor') ? action : undefined}
      />
    </View>
  );
}

/** Says which device still holds these photos' originals, with the way to send them from this one. */
export function AwaitedNotice({ items, ...props }: Props & { items: readonly Item[] }): ReactNode {
  const awaited = useMemo(() => items.filter(awaitsOriginal).filter(isFile), [items]);
  return awaited.length > 0 && <HeldElsewhere {...props} awaited={awaited} />;
}

export function FolderAwaitedNotice({
  folderId,
  ...props
}: Props & { folderId: string | null }): ReactNode {
  const library = useLibrary(props.open.workspace.id);
  // Everything is below the root, which is too much to look through at each change.
  const items = useMemo(
    () => (folderId ? library.descendants(folderId) : library.children(null)),
    [folderId, library],
  );
  return <AwaitedNotice {...props} items={items} />;
}
