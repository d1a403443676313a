import { servePreviews } from '@glassine/core/previews/browser/previewWorker';

declare const self: DedicatedWorkerGlobalScope;

servePreviews(self);
