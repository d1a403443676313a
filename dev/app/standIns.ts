import type { Services } from '@glassine/mobile/src/services/types/services';
import { accountsStandIns } from './accounts';
import { notificationsStandIns } from './notifications';
import { planStandIns } from './plan';

export type StandIns = (real: Services) => Partial<Services>;

export function withStandIns(real: Services): Services {
  return {
    ...real,
    ...accountsStandIns(real),
    ...notificationsStandIns(real),
    ...planStandIns(real),
  };
}
