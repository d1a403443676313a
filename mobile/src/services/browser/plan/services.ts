import type { ServiceFactory } from '../../types/general';
import type { PlanServices } from '../../types/plan';

export const planServices: ServiceFactory<PlanServices> = () => ({ billing: null });
