import { servePreviews } from '@glassine/core/previews/browser/previewWorker';

servePreviews(self);
