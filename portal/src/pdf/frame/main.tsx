import { fromBase64, type Bytes } from '@glassine/core/bytes';
import type { FrameView, ToFrame } from '@glassine/core/signatures/frameMessages';
import { render } from 'preact';
import { letter } from '../letter';
import { listenToHost, tellHost } from './host';
import './frame.css';

let arriving: Bytes = new Uint8Array();
let bytes: Bytes | undefined;
let view: FrameView | undefined;

function takePiece({ offset, total, bytes: text }: Extract<ToFrame, { type: 'piece' }>): void {
  const piece = fromBase64(text);
  if (offset === 0) arriving = new Uint8Array(total);
  arriving.set(piece, offset);
  bytes = offset + piece.length === total ? arriving : undefined;
}

/** A frame keeps to one mode, and loads only that. One that only does lettering never loads pdf.js. */
async function show(): Promise<void> {
  if (view?.mode === 'signing') {
    const { InPersonDesk } = await import('./InPersonDesk');
    render(<InPersonDesk key={view.turn} bytes={bytes} view={view} />, document.body);
  } else if (view) {
    const { Frame } = await import('./Frame');
    render(<Frame bytes={bytes} view={view} />, document.body);
  }
}

listenToHost((message) => {
  if (message.type === 'letter') {
    void letter(message.order)
      .catch(() => null)
      .then((ink) => tellHost({ type: 'lettered', id: message.id, ink }));
    return;
  }
  if (message.type === 'piece') takePiece(message);
  else if (message.type === 'view') view = message.view;
  void show();
});
tellHost({ type: 'ready' });
