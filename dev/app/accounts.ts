import type { StandIns } from './standIns';

export const accountsStandIns: StandIns = () => ({});
