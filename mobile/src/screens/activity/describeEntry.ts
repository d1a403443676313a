import type { ActivityEntry } from '@glassine/core/api/contracts/activity';
import { i18n } from '../../locales/i18n';

export const describeEntry = ({ kind, count, actor, people }: ActivityEntry): string =>
  i18n.t(`activity:did.${kind}`, {
    count,
    actor: actor || i18n.t('activity:someone'),
    guests: i18n.t('activity:guests.some', { count: people }),
  });

export function describeSize(chosen: number, most: number | null): string {
  return most
    ? i18n.t('activity:photosOf', { chosen, most })
    : i18n.t('activity:photos', { count: chosen });
}
