export type PlanServices = Record<never, never>;
