import type { Arrangement } from '@glassine/core/galleries/arrangement';
import type { Rearrange } from '@glassine/core/galleries/editGallery';
import { revealedBy, sectionMoves } from '@glassine/core/galleries/sections';
import { isWorking } from '@glassine/core/sharing/linkStatus';
import { confirm } from '../../../components/sheet/ask';
import { i18n } from '../../../locales/i18n';
import type { GalleryEditor } from '../../../state/galleries/useGalleryEditor';
import { linkLabel } from '../../sharing/describeRights';

const DECLINED = new Error('The change was not agreed to.');

function agreesToShow(links: { name: string; fileIds: string[] }[]): Promise<boolean> {
  const t = i18n.getFixedT(null, 'audiences', 'reveal');
  const lines = links.map(({ name, fileIds }) => t('link', { name, count: fileIds.length }));
  return confirm({
    title: t('title', { count: new Set(links.flatMap(({ fileIds }) => fileIds)).size }),
    message: [t('message'), '', ...lines].join('\n'),
    confirmLabel: t('confirm'),
  });
}

/**
 * Asks before saving a change that carries photos into a link's view, going by the gallery and the
 * links as the server has them. Gives the arrangement as it was, or null if the answer was no.
 */
export async function rearrangeOnceAgreed(
  editor: GalleryEditor,
  galleryId: string,
  hiddenFileIds: ReadonlySet<string>,
  change: Rearrange,
): Promise<Arrangement | null> {
  const { rows, clock } = editor.open;

  async function check(before: Arrangement, after: Arrangement): Promise<void> {
    const moves = sectionMoves(before, after);
    if (moves.length === 0) return;
    const gaining = (await rows.fetch('links'))
      .filter((link) => link.firstTargetId === galleryId && isWorking(link, clock.now()))
      .map((link) => ({
        name: linkLabel(link),
        fileIds: revealedBy(moves, link.rights, hiddenFileIds),
      }))
      .filter(({ fileIds }) => fileIds.length > 0);
    if (gaining.length > 0 && !(await agreesToShow(gaining))) throw DECLINED;
  }

  try {
    return await editor.rearrange(change, check);
  } catch (error) {
    if (error !== DECLINED) throw error;
    return null;
  }
}
