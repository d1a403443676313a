import { serveToJest } from './serveToJest';
import { planTour } from './tour';

await serveToJest(planTour);
