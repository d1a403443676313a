import type { StandIns } from './standIns';

export const planStandIns: StandIns = () => ({});
