import { MINUTE } from '@glassine/core/clock';
import type { TiedFolder } from '@glassine/core/uploads/folders/tiedFolders';
import { pickedFolderName } from '@glassine/core/uploads/galleries/shootFolder';
import { use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, type BannerAction } from '../../../components/feedback/Banner';
import { toast } from '../../../components/feedback/toast';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { formatAgo, joinFacts } from '../../../locales/format';
import { i18n } from '../../../locales/i18n';
import { useServices } from '../../../services/useServices';
import { TiedFoldersContext, useTiedFolder } from '../../../state/uploads/useTiedFolders';
import { useUploads } from '../../../state/uploads/useUploads';
import { space } from '../../../theme';
import type { Photos } from '../photos/usePhotos';

const t = i18n.getFixedT(null, 'folders');

export const describeTie = ({ name, fault, waiting: { length: count } }: TiedFolder): string =>
  t(fault ?? (count > 0 ? 'waiting' : 'inStep'), { name, count });

export function lastLookOf(
  { lookedAt, fault, files, unfinished }: TiedFolder,
  now?: number,
): string {
  if (lookedAt === undefined) return fault ? '' : t('looking');
  return joinFacts(
    t('looked', { when: formatAgo(lookedAt, now) }),
    !fault && t('files', { count: files }),
    !fault && unfinished > 0 && t('unfinished', { count: unfinished }),
  );
}

/** Says which folder a gallery keeps in step with, when it last looked, and what needs a person. */
export function FolderNotice({
  photos: { gallery, editor, setOpenStep },
}: {
  photos: Photos;
}): ReactNode {
  const { side } = useScreenLayout();
  const { folders } = useServices().uploader;
  const { queue, choose } = useUploads();
  const ties = use(TiedFoldersContext);
  const tied = useTiedFolder(gallery.id);
  // Offline there are no looks, and the last one must still grow older.
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = ties && setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, [ties]);
  if (!tied || !editor.canEdit) return null;

  async function allow(id: string): Promise<void> {
    if (!(await folders?.allow(id))) return void toast.info(t('refused'));
    ties?.lookNow(gallery.id);
    queue.retryAll(({ cause }) => cause === 'not_allowed');
  }

  async function check({ name }: TiedFolder): Promise<void> {
    const { files } = await choose('folder');
    if (!ties || files.length === 0) return;
    if (pickedFolderName(files) !== name) return void toast.info(t('otherFolder', { name }));
    const count = await ties.addUnlisted(gallery.id, files);
    toast.success(count > 0 ? t('missed', { count }) : t('noneMissed'));
  }

  const mayLackFiles = !tied.isChecked && !tied.fault && tied.waiting.length === 0;
  const actions: BannerAction[] = [
    { label: t('options'), onPress: () => setOpenStep({ kind: 'keepInStep' }) },
  ];
  if (tied.fault === 'notAllowed')
    actions.unshift({ label: t('allow'), onPress: () => void allow(tied.id).catch(toast.error) });
  else if (tied.waiting.length > 0)
    actions.unshift({ label: t('look'), onPress: () => setOpenStep({ kind: 'arrivals' }) });
  else if (mayLackFiles)
    actions.unshift({ label: t('check'), onPress: () => void check(tied).catch(toast.error) });
  return (
    <View style={{ paddingHorizontal: side, paddingTop: space.xs, paddingBottom: space.md }}>
      <Banner
        icon="sync-outline"
        tone={tied.fault ? 'warning' : tied.waiting.length > 0 ? 'accent' : 'muted'}
        title={describeTie(tied)}
        message={lastLookOf(tied, now) + (mayLackFiles ? `\n${t('unchecked')}` : '')}
        action={actions[0]}
        otherAction={actions[1]}
      />
    </View>
  );
}
