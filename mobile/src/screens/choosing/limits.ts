import type { SelectionLimits } from '@glassine/core/activity/selectionRules';
import { selectionLimit } from '@glassine/core/api/contracts/galleries';
import dayjs from 'dayjs';
import * as z from 'zod';
import { formatDate } from '../../locales/format';
import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'galleries');

export const LIMITS = ['selectionMin', 'selectionMax'] as const;

/** "1,000" and "1 000" are a thousand. */
export function limitIn(text: string): number | null {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/[\s,.](?=\d{3}$)/, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export const typedLimit = z
  .string()
  .refine((text) => selectionLimit.safeParse(limitIn(text)).success, {
    error: () => t('selection.notWhole'),
    abort: true,
  });

export function describeLimits({
  selectionMin: least,
  selectionMax: most,
}: SelectionLimits): string {
  if (!most) return least ? t('lists.atLeast', { least }) : t('lists.anyNumber');
  if (!least) return t('lists.upTo', { most });
  return least === most ? t('lists.exactly', { most }) : t('lists.between', { least, most });
}

export const describeDue = ({ dueOn }: { dueOn: string | null }): string | null =>
  dueOn && t('lists.due', { date: formatDate(dayjs(dueOn).toDate()) });
