import type { PhotoMarks } from '@glassine/core/crypto/itemKeys';
import { LABEL_COLOURS } from '@glassine/core/library/photoMarks';
import { i18n } from '../../locales/i18n';
import { shortened } from '../library/shortened';

const t = i18n.getFixedT(null, 'catalogue', 'marks');

export function describeLabel(label: string): string {
  const colour = LABEL_COLOURS.find((one) => one === label);
  return colour ? t(`colours.${colour}`) : shortened(label);
}

/** Rows for the viewer's info. */
export function markFacts({ stars, label, keywords, caption }: PhotoMarks): [string, string][] {
  const rating = stars && (stars < 0 ? t('rejected') : t('starCount', { count: stars }));
  const facts: [string, string][] = [
    [t('rating'), rating || ''],
    [t('label'), describeLabel(label ?? '')],
    [t('keywords'), keywords?.join(', ') ?? ''],
    [t('caption'), caption ?? ''],
  ];
  return facts.filter(([, value]) => value);
}
