import type { PlanServices } from '../../types/plan';
import type { ServiceFactory } from '../../types/general';

export const planServices: ServiceFactory<PlanServices> = () => ({});
