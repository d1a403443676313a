import {
  moveBox,
  resizeBox,
  type Field,
  type Size,
} from '@glassine/core/signatures/formats/fields';
import type { FieldMark } from '@glassine/core/signatures/frameMessages';
import type { JSX } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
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
  mark: FieldMark;
  pageSize: Size;
  selected: boolean;
}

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

/** A field that is dragged to move it, and by its corner to resize it. Arrows and Shift do the same. */
export function PlacedField({ mark, pageSize, selected }: Props): JSX.Element {
  const grip = useRef<{ x: number; y: number; resizing: boolean }>();
  // Shown from the first move until the app sends the field back, so that it never jumps.
  const [dragged, setDragged] = useState<Field>();
  useLayoutEffect(() => {
    if (!grip.current) setDragged(undefined);
  }, [mark]);

  const adjust = (field: Field, resizing: boolean, right: number, down: number): Field =>
    resizing ? resizeBox(field, right, down, pageSize) : moveBox(field, right, down);
  const select = (): void => tellHost({ type: 'selected', id: mark.field.id });

  function onPointerDown(event: JSX.TargetedPointerEvent<HTMLElement>): void {
    const resizing = event.target instanceof Element && event.target.matches('.placed-corner');
    grip.current = { x: event.clientX, y: event.clientY, resizing };
    event.currentTarget.setPointerCapture(event.pointerId);
    select();
  }

  function onPointerMove(event: JSX.TargetedPointerEvent<HTMLElement>): void {
    const sheet = event.currentTarget.parentElement;
    if (!grip.current || !sheet) return;
    const right = (event.clientX - grip.current.x) / sheet.clientWidth;
    const down = (event.clientY - grip.current.y) / sheet.clientHeight;
    const { field } = mark;
    const { resizing } = grip.current;
    const adjusted = adjust(field, resizing, right, down);
    setDragged(
      !resizing && onOtherPage(field, event) ? { ...adjusted, y: field.y + down } : adjusted,
    );
  }

  function letGo(event: JSX.TargetedPointerEvent<HTMLElement>): void {
    const wasMoving = grip.current?.resizing === false;
    grip.current = undefined;
    if (!dragged) return;
    const dropped =
      (wasMoving && event.type === 'pointerup' && onOtherPage(dragged, event)) || dragged;
    tellHost({ type: 'changed', field: moveBox(dropped, 0, 0) });
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Delete' || event.key === 'Backspace') {
      tellHost({ type: 'removed', id: mark.field.id });
    }
    const arrow = ARROWS[event.key];
    if (!arrow) return;
    event.preventDefault();
    const right = (arrow[0] * KEY_STEP_POINTS) / pageSize.width;
    const down = (arrow[1] * KEY_STEP_POINTS) / pageSize.height;
    const field = adjust(dragged ?? mark.field, event.shiftKey, right, down);
    setDragged(field);
    tellHost({ type: 'changed', field });
  }

  return (
    <button
      type="button"
      {...lookOf({ ...mark, field: dragged ?? mark.field })}
      aria-pressed={selected}
      onFocus={select}
      onClick={(event) => event.stopPropagation()}
      onKeyDown={onKeyDown}
      onPointerDown={onPointerDown}
      onPointerMove={onPointerMove}
      onPointerUp={letGo}
      onPointerCancel={letGo}
    >
      <Caption {...mark} />
      {selected && <span class="placed-corner" />}
    </button>
  );
}
