import type { StandIns } from './standIns';

export const notificationsStandIns: StandIns = () => ({});
