import { notFound } from '@glassine/core/api/errors';
import type { Replacement } from '@glassine/core/galleries/arrangement';
import { likenessOf, matchRetouched } from '@glassine/core/galleries/matchRetouched';
import { requireReplaceable } from '@glassine/core/galleries/replacePhotos';
import { isFile, type FileItem } from '@glassine/core/library/item';
import { groupBy } from '@glassine/core/lists';
import { copySources, planCopy, type PlannedCopy } from '@glassine/core/team/copyPlan';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { confirm } from '../../../components/sheet/ask';
import { useUploads } from '../../../state/uploads/useUploads';
import { useWorkspaceHub } from '../../../state/workspaces/useWorkspace';
import type { Photos } from './usePhotos';

type ReplaceByName = (itemIds: readonly string[], workspaceId: string) => Promise<void>;

/** Puts these files, and those in these folders, in place of the photos that they are named after. */
export function useReplaceByName({ editor, files, query }: Photos): ReplaceByName {
  const { t } = useTranslation('galleries', { keyPrefix: 'retouched' });
  const hub = useWorkspaceHub();
  const { upload } = useUploads();
  const { open } = editor;
  const filesHere = (ids: string[]): FileItem[] => ids.map(open.library.get).filter(isFile);

  /** A gallery can hold only files of its own workspace. An interrupted swap has left some there. */
  async function copyHere(offered: PlannedCopy[], pairs: Replacement[]): Promise<Replacement[]> {
    const pairedIds = new Set(pairs.map(({ newFileId }) => newFileId));
    const wanted = offered.filter(({ file }) => pairedIds.has(file.id));
    const held = groupBy((await open.sync()).descendants(null).filter(isFile), likenessOf);
    const earlier = wanted.flatMap(({ file }) => held.get(likenessOf(file))?.[0] ?? []);
    const missing = wanted.filter(({ file }) => !held.has(likenessOf(file)));
    const root = { workspaceId: open.workspace.id, folderId: null };
    const copied = filesHere(await upload(root, copySources(open, missing)));
    return matchRetouched(files, [...earlier, ...copied]).pairs;
  }

  return async (itemIds, workspaceId) => {
    const library = await hub.open(workspaceId)?.sync();
    if (!library) throw notFound('workspace');
    const offered = planCopy(
      library,
      itemIds.flatMap((id) => library.get(id) ?? []),
    );
    const { pairs, unmatched } = matchRetouched(
      files,
      offered.map(({ file }) => file),
      filesHere(query.data?.leftOutIds ?? []),
    );
    if (pairs.length + unmatched.length === 0) return toast.info(t('nothingNew'));
    if (pairs.length === 0) return toast.info(t('none'), { description: t('naming') });
    requireReplaceable(pairs);

    const isElsewhere = workspaceId !== open.workspace.id;
    const [first] = unmatched;
    const notes = [
      t('kept'),
      isElsewhere && t('copiedFirst', { workspace: open.workspace.name }),
      first && t('unmatched', { count: unmatched.length, name: first.name }),
    ];
    const title = t('title', { count: pairs.length });
    const message = notes.filter(Boolean).join('\n\n');
    if (!(await confirm({ title, message, confirmLabel: t('confirm') }))) return;

    const ready = isElsewhere ? await copyHere(offered, pairs) : pairs;
    if (ready.length === 0) return toast.info(t('notCopied'));
    await editor.replace(ready);
    toast.success(t('done', { count: ready.length }));
  };
}
