import { serveSealing } from '@glassine/core/uploads/browser/workerSealing';

serveSealing(self);
