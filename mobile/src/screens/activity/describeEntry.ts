import type { ActivityEntry } from '@glassine/core/api/contracts/activity';
import { i18n } from '../../locales/i18n';

export const describeEntry = ({ kind, count, actor }: ActivityEntry): string =>
  i18n.t(`activity:did.${kind}`, { count, actor: actor || i18n.t('activity:someone') });

export function describeSize(chosen: number, most: number | null): string {
  return most
    ? i18n.t('activity:photosOf', { chosen, most })
    : i18n.t('activity:photos', { count: chosen });
}
