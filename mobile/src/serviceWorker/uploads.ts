import { routeUploadsPast } from '@glassine/core/uploads/browser/serviceWorkerRoute';

routeUploadsPast(self);
