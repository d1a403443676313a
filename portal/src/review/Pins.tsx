import {
  MARK_SCALE,
  markAfterKey,
  markFrom,
  MIDDLE,
  pinPlace,
  pinsOn,
  pointIn,
  type Mark,
  type MarkPoint,
  type Pin,
} from '@glassine/core/review/marks';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import { useSignal } from '@preact/signals';
import type { JSX } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { classes } from '../kit/classes';
import { marks as text } from '../locales/en/review';
import './Pins.css';
import { draftMarkOn, isMarking, litId, useThread } from './thread';

const DRAFT_ID = '';

const asDraft = (mark: Mark | null): Pin[] => (mark ? [{ id: DRAFT_ID, number: 0, mark }] : []);

function showComment(id: string): void {
  litId.value = id;
  document.getElementById(`comment-${id}`)?.scrollIntoView({ block: 'nearest' });
}

/** It fills a positioned parent of the picture's own shape, so pins follow it through any zoom. */
export function Pins({ pins, onPick }: { pins: Pin[]; onPick?(id: string): void }): JSX.Element {
  const { value: lit } = litId;
  return (
    <div class="pins">
      <svg
        viewBox={`0 0 ${MARK_SCALE} ${MARK_SCALE}`}
        preserveAspectRatio="none"
        aria-hidden="true"
      >
        {['pin-outline', 'pin-stroke'].map((layer) =>
          pins.map(({ id, mark }) => <polyline key={id} class={layer} points={mark.join(' ')} />),
        )}
      </svg>
      {pins.map(({ id, number, mark }) => {
        const look = { class: classes('pin', id === lit && 'pin-lit'), style: pinPlace(mark) };
        return onPick && id !== DRAFT_ID ? (
          <button
            key={id}
            type="button"
            {...look}
            aria-label={text.pin(number)}
            onClick={() => onPick(id)}
          >
            {number}
          </button>
        ) : (
          <span key={id} {...look} aria-hidden="true">
            {number || '+'}
          </span>
        );
      })}
    </div>
  );
}

function MarkSurface({ onMark }: { onMark(mark: Mark | null): void }): JSX.Element {
  const surface = useRef<HTMLDivElement>(null);
  const path = useSignal<Mark | null>(null);
  const isDrawing = useRef(false);

  useLayoutEffect(() => {
    surface.current?.focus({ preventScroll: true });
    if (surface.current?.matches(':focus-visible')) path.value = [MIDDLE];
  }, [path]);

  const pointOf = (event: JSX.TargetedPointerEvent<HTMLElement>): MarkPoint =>
    pointIn(event.currentTarget.getBoundingClientRect(), event.clientX, event.clientY);

  function onKeyDown(event: KeyboardEvent): void {
    const mark = path.value ?? [MIDDLE];
    const moved = markAfterKey(mark, event.key, event.shiftKey);
    if (moved) path.value = moved;
    else if (event.key === 'Enter' || event.key === ' ') onMark(mark);
    else if (event.key === 'Escape') onMark(null);
    else return;
    event.preventDefault();
    event.stopPropagation();
  }

  return (
    <div
      ref={surface}
      class="mark-surface"
      role="application"
      aria-label={text.surface}
      aria-description={text.keys}
      tabIndex={0}
      onKeyDown={onKeyDown}
      // The focus is about to go to the comment's field, and a tap's late mouse event would take it back.
      onPointerDown={(event) => {
        event.preventDefault();
        if (!event.isPrimary || event.button !== 0) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        isDrawing.current = true;
        path.value = [pointOf(event)];
      }}
      onPointerMove={(event) => {
        if (isDrawing.current && event.isPrimary)
          path.value = [...(path.value ?? []), pointOf(event)];
      }}
      onPointerUp={({ isPrimary, currentTarget }) => {
        if (isDrawing.current && isPrimary)
          onMark(markFrom(path.value ?? [], currentTarget.getBoundingClientRect()));
      }}
      onPointerCancel={() => (isDrawing.current = false)}
    >
      <Pins pins={asDraft(path.value)} />
    </div>
  );
}

/** The pins of the version on show, and the place where a new one is put. */
export function PinLayer({ file }: { file: SharedFile }): JSX.Element {
  const draft = draftMarkOn(file.id);
  const pins = pinsOn(useThread(file.photoId), file.id);

  function finish(mark: Mark | null): void {
    draft.value = mark;
    isMarking.value = false;
  }

  return (
    <>
      <Pins pins={[...pins, ...asDraft(draft.value)]} onPick={showComment} />
      {isMarking.value && <MarkSurface onMark={finish} />}
    </>
  );
}
