import type { Services } from '@glassine/mobile/src/services/types/services';
import { createFakeBilling } from '../fakeBilling';
import { createFakePush } from '../fakePush';
import { DemoButton } from './accounts/DemoButton';

export function withStandIns(real: Services): Services {
  const fakePush = createFakePush();
  const fakeBilling = createFakeBilling();
  // Browser tests and the console steer them from here: fakeBilling.behaviour = 'cancel'
  Object.assign(globalThis, { fakePush, fakeBilling });
  return { ...real, WelcomeAccessory: DemoButton, push: fakePush, billing: fakeBilling };
}
