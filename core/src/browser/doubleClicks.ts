import { isDoubleTap, type Tap } from '../rules/doubleTap';

const ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'menuitem', 'menuitemradio'];
const CONTROL = `button, a, label, input, textarea, ${ROLES.map((role) => `[role=${role}]`).join()}`;

interface PageElement {
  closest(selector: string): PageElement | null;
  getAttribute(name: string): string | null;
  readonly textContent: string | null;
}

interface PointingEvent {
  type: string;
  detail: number;
  clientX: number;
  clientY: number;
  timeStamp: number;
  pointerType?: string;
  target: { dispatchEvent(event: unknown): unknown } | null;
  preventDefault(): void;
  stopImmediatePropagation(): void;
}

const DROPPED = ['mousedown', 'pointerup', 'mouseup', 'click', 'dblclick'] as const;

interface PageWindow {
  document: { elementFromPoint(x: number, y: number): PageElement | null };
  PointerEvent: new (type: string, like: PointingEvent) => unknown;
  addEventListener(
    type: 'pointerdown' | (typeof DROPPED)[number],
    listener: (event: PointingEvent) => void,
    capture: boolean,
  ): void;
}

/** What a click acts on. Lists reuse their elements, so what the element stands for counts too. */
interface Subject {
  element: PageElement | null | undefined;
  meaning?: string;
}

function subjectAt({ document }: PageWindow, { x, y }: Tap): Subject {
  const hit = document.elementFromPoint(x, y);
  const control = hit?.closest(CONTROL);
  if (!control) return { element: hit?.closest('dialog, [aria-modal]') };
  const name = control.getAttribute('aria-label') ?? control.textContent;
  return { element: control, meaning: `${control.getAttribute('data-item')} ${name}` };
}

/** Drops the second click of a double click when the first has put something else under the pointer. */
export function guardDoubleClicks(window: PageWindow): void {
  let pointer: PointingEvent | undefined;
  let first: (Tap & Subject) | undefined;
  let isDropping = false;

  function onPointerDown(event: PointingEvent): void {
    pointer = event;
    isDropping = false;
  }

  function onMouseDown(event: PointingEvent): void {
    const tap = { x: event.clientX, y: event.clientY, at: event.timeStamp };
    // A phone's browser does not count taps.
    const isSecond =
      event.detail > 1 || (pointer?.pointerType === 'touch' && first && isDoubleTap(first, tap));
    if (!first || !isSecond) {
      first = { ...tap, ...subjectAt(window, tap) };
      return;
    }
    const now = subjectAt(window, first);
    isDropping = now.element !== first.element || now.meaning !== first.meaning;
    // Gestures have already seen the pointer go down, since only mouse events carry the count.
    if (isDropping)
      pointer?.target?.dispatchEvent(new window.PointerEvent('pointercancel', pointer));
  }

  function drop(event: PointingEvent): void {
    const isFromKeyboard = event.type === 'click' && event.detail === 0;
    if (!isDropping || isFromKeyboard) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  }

  window.addEventListener('pointerdown', onPointerDown, true);
  window.addEventListener('mousedown', onMouseDown, true);
  for (const type of DROPPED) window.addEventListener(type, drop, true);
}
