import type { FromFrame, ToFrame } from '@glassine/core/signatures/frameMessages';

declare global {
  interface Window {
    /** Present inside the phone app's web view. */
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

/** With no target origin, a browser delivers the message only to a parent of our own origin. */
export function tellHost(message: FromFrame): void {
  (window.ReactNativeWebView ?? window.parent).postMessage(JSON.stringify(message));
}

/** On a phone the page is its own parent, and the app posts from inside it. */
export function listenToHost(handle: (message: ToFrame) => void): () => void {
  function listen({ source, origin, data }: MessageEvent<string>): void {
    if (source === window.parent && origin === window.origin) handle(JSON.parse(data) as ToFrame);
  }
  window.addEventListener('message', listen);
  return () => window.removeEventListener('message', listen);
}
