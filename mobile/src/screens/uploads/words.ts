import { partCount } from '@glassine/core/crypto/contentSizes';
import type { FileItem } from '@glassine/core/library/item';
import { formatBytes, formatShare } from '@glassine/core/rules/sizes';
import {
  speedOf,
  percentSent,
  timeLeft,
  type BatchView,
  type Phase,
} from '@glassine/core/uploads/queue/snapshot';
import { isShowing, isUnfinished, type Upload } from '@glassine/core/uploads/queue/upload';
import { joinFacts } from '../../locales/format';
import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'uploads');

export function holderOf({ originalOn }: FileItem): string | undefined {
  if (!originalOn) return undefined;
  const device = originalOn.deviceName || t('awaited.unnamedDevice');
  const person = originalOn.personName;
  return person ? t('awaited.holder', { person, device }) : device;
}

/** For a batch whose pictures go first, where a photo that shows is not yet a file that is safe. */
function originalsHeadline({ tally, photos }: BatchView, hasGallery: boolean): string | undefined {
  if (!photos) return undefined;
  if (photos.shown < photos.total)
    return t('gallery.preparing', { ...photos, count: photos.total });
  const words = { done: tally.done, count: tally.files + tally.cancelled };
  const originals = t(
    words.done < words.count ? 'gallery.originals' : 'gallery.allOriginals',
    words,
  );
  return joinFacts(hasGallery && t('gallery.ready'), originals);
}

export function headlineOf(batch: BatchView, phase: Phase, hasGallery: boolean): string {
  const { tally } = batch;
  const isGoing = phase === 'uploading' || phase === 'failed' || phase === 'done';
  const aboutOriginals = isGoing && originalsHeadline(batch, hasGallery);
  if (aboutOriginals) return aboutOriginals;
  const current = Math.min(tally.done + 1, tally.files);
  return t(`phase.${phase}`, { ...tally, current, count: tally.done });
}

export function detailOf(batch: BatchView, phase: Phase, bytesPerSecond: number | null): string {
  const { tally, label } = batch;
  if (tally.unfinished === 0) {
    return tally.done > 0 ? joinFacts(t('inFolder', { label }), formatBytes(tally.totalBytes)) : '';
  }
  const share = t('share', formatShare(tally.sentBytes, tally.totalBytes));
  if (phase !== 'uploading')
    return joinFacts(share, t(batch.photos ? 'gallery.toGo' : 'toGo', { count: tally.unfinished }));
  const speed = speedOf(tally, bytesPerSecond);
  if (!speed) return share;
  if (typeof speed === 'string') return joinFacts(share, t(speed));
  return joinFacts(
    share,
    t('speed', { bytes: formatBytes(speed) }),
    // In a narrow tray it goes to the next line whole.
    t('left', { time: timeLeft(tally, speed) }).replaceAll(' ', '\u00a0'),
  );
}

/** What iOS would still send if the phone were locked now. */
export function ifLockedOf({ tally, aheadBytes, uploads }: BatchView, wifiOnly: boolean): string {
  if (aheadBytes === 0) return t('carryOn.none');
  if (aheadBytes < tally.totalBytes - tally.sentBytes)
    return t(wifiOnly ? 'carryOn.wifiOnly' : 'carryOn.some', { ahead: formatBytes(aheadBytes) });
  // A file of several parts needs one more call, which only the app can make.
  const hasLarge = uploads.some((one) => isUnfinished(one) && partCount(one.source.size) > 1);
  return t(hasLarge ? 'carryOn.allButLarge' : 'carryOn.all');
}

export function statusOf(upload: Upload): string {
  const words = { percent: percentSent(upload), size: formatBytes(upload.source.size) };
  const cause = upload.cause ? t(`cause.${upload.cause}`) : '';
  switch (upload.status) {
    case 'blocked':
      return cause;
    case 'stalled':
      return joinFacts(t(words.percent > 0 ? 'status.stalledAt' : 'status.stalled', words), cause);
    case 'sending':
      return joinFacts(t('status.sending', words), upload.startedAgain && t('status.startedAgain'));
    case 'waiting':
      return joinFacts(t(isShowing(upload) ? 'status.showing' : 'status.waiting'), words.size);
    default:
      return joinFacts(t(`status.${upload.status}`), words.size);
  }
}
