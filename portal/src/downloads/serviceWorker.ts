import { answerStream } from '@glassine/core/downloads/browser/serveStreams';
import { routeUploadsPast } from '@glassine/core/uploads/browser/serviceWorkerRoute';
import { STREAM_PREFIX } from './streamPrefix';

interface WorkerEvent {
  request: Request;
  respondWith(response: Promise<Response>): void;
  waitUntil(work: Promise<void>): void;
}

// TypeScript cannot load the types of a page and of a worker into one project.
declare const self: {
  clients: Parameters<typeof answerStream>[1] & { claim(): Promise<void> };
  skipWaiting(): Promise<void>;
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
} & EventTarget;

routeUploadsPast(self);
self.addEventListener('install', (event) => event.waitUntil(self.skipWaiting()));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const response = answerStream(event.request, self.clients, STREAM_PREFIX);
  if (response) event.respondWith(response);
});
