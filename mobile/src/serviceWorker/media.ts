import { answerStream } from '@glassine/core/downloads/browser/serveStreams';
import { STREAM_PREFIX } from '../services/browser/downloads/streamPrefix';

declare const self: ServiceWorkerGlobalScope;

self.addEventListener('fetch', (event) => {
  const answer = answerStream(event.request, self.clients, STREAM_PREFIX);
  if (answer) event.respondWith(answer);
});
