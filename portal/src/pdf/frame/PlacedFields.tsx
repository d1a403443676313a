import {
  moveBox,
  resizeBox,
  type Field,
  type Size,
} from '@glassine/core/signatures/formats/fields';
import type { FieldMark } from '@glassine/core/signatures/frameMessages';
import type { JSX } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { nearestTarget, TouchAreas } from '../touchAreas';
import { Caption, lookOf } from './FixedField';
import { tellHost } from './host';

const KEY_STEP_POINTS = 4;

const ARROWS: Record<string, [right: number, down: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

interface Props {
  marks: FieldMark[];
  page: number;
  pageSize: Size;
  selectedId?: string | null;
}

/** What the pointer took hold of, and where. */
interface Grip {
  field: Field;
  resizing: boolean;
  x: number;
  y: number;
}

const select = (id: string): void => tellHost({ type: 'selected', id });

/** The field as it would lie on another page, if the pointer has carried it onto one. */
function onOtherPage(
  field: Field,
  event: JSX.TargetedPointerEvent<HTMLElement>,
): Field | undefined {
  const sheets = Array.from(document.querySelectorAll('.pdf-page'), (each) =>
    each.getBoundingClientRect(),
  );
  const page = sheets.findIndex(
    ({ top, bottom }) => top <= event.clientY && event.clientY < bottom,
  );
  const [from, to] = [sheets[field.page], sheets[page]];
  if (!from || !to || from === to) return undefined;
  const y = (from.y + field.y * from.height - to.y) / to.height;
  const height = Math.min((field.height * from.height) / to.height, 1);
  return { ...field, page, y, height };
}

/** One page's fields, dragged to move them and by a corner to resize them. Arrows and Shift do the same. */
export function PlacedFields({ marks, page, pageSize, selectedId }: Props): JSX.Element {
  const grip = useRef<Grip>();
  // Shown from the first move until the app sends the field back, so that it never jumps.
  const [dragged, setDragged] = useState<Field>();
  useLayoutEffect(() => {
    if (!grip.current) setDragged(undefined);
  }, [marks]);
  const shown = marks
    .filter(({ field }) => field.page === page)
    .map((mark) => (mark.field.id === dragged?.id ? { ...mark, field: dragged } : mark));
  const fields = shown.map(({ field }) => field);

  const adjust = (field: Field, resizing: boolean, right: number, down: number): Field =>
    resizing ? resizeBox(field, right, down, pageSize) : moveBox(field, right, down);

  function onPointerDown(event: JSX.TargetedPointerEvent<HTMLElement>): void {
    const target = nearestTarget(event);
    const field = fields.find(({ id }) => id === target?.dataset.field);
    if (!target || !field || !event.isPrimary) return;
    const resizing = target.matches('.placed-corner');
    grip.current = { field, resizing, x: event.clientX, y: event.clientY };
    target.setPointerCapture(event.pointerId);
    target.closest('button')?.focus({ preventScroll: true });
    select(field.id);
  }

  function onPointerMove(event: JSX.TargetedPointerEvent<HTMLElement>): void {
    const sheet = event.currentTarget.parentElement;
    if (!grip.current || !sheet || !event.isPrimary) return;
    const { field, resizing, x, y } = grip.current;
    const right = (event.clientX - x) / sheet.clientWidth;
    const down = (event.clientY - y) / sheet.clientHeight;
    const adjusted = adjust(field, resizing, right, down);
    setDragged(
      !resizing && onOtherPage(field, event) ? { ...adjusted, y: field.y + down } : adjusted,
    );
  }

  function letGo(event: JSX.TargetedPointerEvent<HTMLElement>): void {
    const held = grip.current;
    grip.current = undefined;
    if (!held || dragged?.id !== held.field.id) return;
    const dropped =
      (!held.resizing && event.type === 'pointerup' && onOtherPage(dragged, event)) || dragged;
    tellHost({ type: 'changed', field: moveBox(dropped, 0, 0) });
  }

  function onKeyDown(event: KeyboardEvent, focused: Field): void {
    if (event.key === 'Delete' || event.key === 'Backspace') {
      tellHost({ type: 'removed', id: focused.id });
    }
    const arrow = ARROWS[event.key];
    if (!arrow) return;
    event.preventDefault();
    const right = (arrow[0] * KEY_STEP_POINTS) / pageSize.width;
    const down = (arrow[1] * KEY_STEP_POINTS) / pageSize.height;
    const field = adjust(focused, event.shiftKey, right, down);
    setDragged(field);
    tellHost({ type: 'changed', field });
  }

  return (
    <div
      class="placed-fields"
      onClick={(event) => event.stopPropagation()}
      // The browser would move the focus to what was hit, which may not be the nearest.
      onMouseDown={(event) => event.preventDefault()}
      onPointerDown={onPointerDown}
      onPointerMove={onPointerMove}
      onPointerUp={letGo}
      onPointerCancel={letGo}
    >
      <TouchAreas fields={fields} />
      {shown.map((mark) => (
        <button
          key={mark.field.id}
          type="button"
          {...lookOf(mark)}
          data-field={mark.field.id}
          aria-pressed={mark.field.id === selectedId}
          onFocus={() => select(mark.field.id)}
          onKeyDown={(event) => onKeyDown(event, mark.field)}
        >
          <Caption {...mark} />
          {mark.field.id === selectedId && (
            <span class="placed-ring">
              <span class="placed-corner" data-field={mark.field.id} />
            </span>
          )}
        </button>
      ))}
    </div>
  );
}
