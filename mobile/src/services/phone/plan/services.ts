import type { ServiceFactory } from '../../types/general';
import type { PlanServices } from '../../types/plan';
import { billing } from './billing';

export const planServices: ServiceFactory<PlanServices> = () => ({ billing });
