interface Link {
  href: string;
  download: string;
  click(): void;
}

interface Frame {
  src: string;
  style: { display: string };
  remove(): void;
}

/** The parts of a page's `window` that saving needs. */
export interface BrowserWindow {
  navigator: { serviceWorker?: ServiceWorkerContainer };
  crypto: Pick<Crypto, 'randomUUID'>;
  document: {
    createElement(tag: 'a'): Link;
    createElement(tag: 'iframe'): Frame;
    body: { append(element: unknown): void };
  };
  addEventListener(type: string, listener: (event: Event) => void, options: object): void;
  showSaveFilePicker?(options: { suggestedName: string }): Promise<FileSystemFileHandle>;
}
