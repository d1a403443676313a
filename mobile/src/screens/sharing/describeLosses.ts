import type { Loss } from '@glassine/core/api/contracts/trash';
import type { ClientLosses } from '@glassine/core/trash/losses';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { i18n } from '../../locales/i18n';
import { shortened } from '../library/shortened';

const t = i18n.getFixedT(null, 'sharing');

type When = 'losses' | 'lostForGood';

function nameOf(open: OpenWorkspace, { kind, targetId, targetCount }: Loss): string {
  if (kind === 'gallery')
    return shortened(open.rows.get('galleries', targetId)?.title ?? t('target.gallery'));
  const name = shortened(open.confirmed(targetId)?.name ?? t('target.gone'));
  return targetCount === 1 ? name : t('target.andMore', { name, count: targetCount - 1 });
}

function describe(loss: Loss, name: string, when: When): string {
  const { kind, ends, files, links } = loss;
  if (!ends) return t(`${when}.${kind}`, { name, count: files });
  return kind === 'gallery'
    ? t(`${when}.galleryEnds`, { name })
    : t(`${when}.linkEnds`, { name, count: links });
}

/** A sentence for each thing that clients would lose. None when the change concerns no client. */
export function describeLosses(
  open: OpenWorkspace,
  { losses, total, closing }: ClientLosses,
  when: When = 'losses',
): string[] {
  const [request] = closing;
  return [
    ...losses.map((loss) => describe(loss, nameOf(open, loss), when)),
    ...(total > losses.length ? [t('losses.more', { count: total - losses.length })] : []),
    ...(request
      ? [t('losses.requests', { count: closing.length, name: shortened(request.title) })]
      : []),
  ];
}
