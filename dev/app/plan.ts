import { createFakeBilling } from '../fakeBilling';
import type { StandIns } from './standIns';

export const planStandIns: StandIns = () => {
  const fakeBilling = createFakeBilling();
  // From the console or a test: fakeBilling.behaviour = 'cancel'
  Object.assign(globalThis, { fakeBilling });
  return { billing: fakeBilling };
};
