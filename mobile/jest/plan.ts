import type { PlanServices } from '../src/services/types/plan';
import type { ServiceFactory } from '../src/services/types/general';

export const planServices: ServiceFactory<PlanServices> = () => ({});
