import { notFound } from '@glassine/core/api/errors';
import type { Replacement } from '@glassine/core/galleries/arrangement';
import { matchRetouched } from '@glassine/core/galleries/matchRetouched';
import { requireReplaceable } from '@glassine/core/galleries/replacePhotos';
import { isFile, type FileItem } from '@glassine/core/library/item';
import { copySources, planCopy } from '@glassine/core/team/copyPlan';
import { findLibraryCopies } from '@glassine/core/uploads/picking/duplicates';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { useUploads } from '../../../state/uploads/useUploads';
import { useWorkspaceHub } from '../../../state/workspaces/useWorkspace';
import type { Photos, ProposedSwap, SwapPair } from './usePhotos';

type ReplaceByName = (itemIds: readonly string[], workspaceId: string) => Promise<void>;

/** Offers these files, and those in these folders, for the photos that they are named after. */
export function useReplaceByName({ editor, files, query, setOpenStep }: Photos): ReplaceByName {
  const { t } = useTranslation('galleries', { keyPrefix: 'retouched' });
  const hub = useWorkspaceHub();
  const { pickingFor } = useUploads();
  const { open } = editor;

  return async (itemIds, workspaceId) => {
    const library = await hub.open(workspaceId)?.sync();
    if (!library) throw notFound('workspace');
    const picked = itemIds.flatMap((id) => library.get(id) ?? []);
    const offers = new Map(planCopy(library, picked).map((offer) => [offer.file.id, offer]));
    const all = Array.from(offers.values(), ({ file }) => file);
    const former = query.data?.leftOutIds.map(open.library.get).filter(isFile) ?? [];
    const comparer = pickingFor(open, open.workspace.name);
    const copies = await findLibraryCopies(comparer, all, [...files, ...former]);
    const fresh = all.filter(({ id }) => !copies.has(id));
    const { pairs: matches, unmatched } = matchRetouched(files, fresh, former);
    if (matches.length + unmatched.length === 0) return toast.info(t('nothingNew'));
    if (matches.length === 0) return toast.info(t('none'), { description: t('naming') });
    requireReplaceable(matches);

    const newIds = new Map(matches.map(({ oldFileId, newFileId }) => [oldFileId, newFileId]));
    const pairs = files.flatMap((old) => {
      const offered = offers.get(newIds.get(old.id) ?? '');
      return offered ? { old, offered } : [];
    });
    const needsCopying = workspaceId !== open.workspace.id;
    setOpenStep({ kind: 'reviewSwap', swap: { pairs, unmatched, needsCopying } });
  };
}

export function useSwap({ editor, swap }: Photos): (swap: ProposedSwap) => Promise<void> {
  const { t } = useTranslation('galleries', { keyPrefix: 'retouched' });
  const { pickingFor, upload } = useUploads();
  const { open } = editor;
  const filesHere = async (): Promise<FileItem[]> =>
    (await open.sync()).descendants(null).filter(isFile);

  /** A gallery can hold only files of its own workspace. An interrupted swap has left some there. */
  async function copyHere(pairs: SwapPair[]): Promise<Replacement[]> {
    const comparer = pickingFor(open, open.workspace.name);
    const copiesOf = async (some: SwapPair['offered'][]): Promise<Map<string, string>> =>
      findLibraryCopies(
        comparer,
        some.map(({ file }) => file),
        await filesHere(),
      );
    const offers = pairs.map(({ offered }) => offered);
    const earlier = await copiesOf(offers);
    const missing = offers.filter(({ file }) => !earlier.has(file.id));
    await upload({ workspaceId: open.workspace.id, folderId: null }, copySources(open, missing));
    const copies = new Map([...earlier, ...(await copiesOf(missing))]);
    return pairs.flatMap(({ old, offered }) => {
      const newFileId = copies.get(offered.file.id);
      return newFileId ? { oldFileId: old.id, newFileId } : [];
    });
  }

  return async ({ pairs, needsCopying }) => {
    const ready = needsCopying
      ? await copyHere(pairs)
      : pairs.map(({ old, offered }) => ({ oldFileId: old.id, newFileId: offered.file.id }));
    if (ready.length === 0) return toast.info(t('notCopied'));
    await swap(ready, t('done', { count: ready.length }));
  };
}
