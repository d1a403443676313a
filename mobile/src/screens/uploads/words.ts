import { formatBytes, formatShare } from '@glassine/core/rules/sizes';
import {
  speedOf,
  percentSent,
  timeLeft,
  type BatchView,
  type Phase,
} from '@glassine/core/uploads/queue/snapshot';
import type { Upload } from '@glassine/core/uploads/queue/upload';
import { joinFacts } from '../../locales/format';
import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'uploads');

export function headlineOf({ tally }: BatchView, phase: Phase): string {
  const current = Math.min(tally.done + 1, tally.files);
  return t(`phase.${phase}`, { ...tally, current, count: tally.done });
}

export function detailOf(batch: BatchView, phase: Phase, bytesPerSecond: number | null): string {
  const { tally, label } = batch;
  if (tally.unfinished === 0) {
    return tally.done > 0 ? joinFacts(t('inFolder', { label }), formatBytes(tally.totalBytes)) : '';
  }
  const share = t('share', formatShare(tally.sentBytes, tally.totalBytes));
  if (phase !== 'uploading') return joinFacts(share, t('toGo', { count: tally.unfinished }));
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
    default:
      return joinFacts(t(`status.${upload.status}`), words.size);
  }
}
