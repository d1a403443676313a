import { createFakeBilling } from '../../dev/fakeBilling';
import type { ServiceFactory } from '../src/services/types/general';
import type { PlanServices } from '../src/services/types/plan';

export const planServices: ServiceFactory<PlanServices> = () => ({ billing: createFakeBilling() });
