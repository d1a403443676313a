import { createFakePush } from '../fakePush';
import type { StandIns } from './standIns';

export const notificationsStandIns: StandIns = () => {
  const push = createFakePush();
  // Browser tests, and the console, steer it from here.
  Object.assign(globalThis, { fakePush: push });
  return { push };
};
