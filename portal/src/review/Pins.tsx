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
import type { Swiper } from '../lightbox/swiper';
import { marks as text } from '#words/review';
import './Pins.css';
import { draftMarkOn, isMarking, litId, useThread } from './thread';

const DRAFT_ID = '';

const asDraft = (mark: Mark | null): Pin[] => (mark ? [{ id: DRAFT_ID, number: 0, mark }] : []);

function showComment(id: string): void {
  litId.value = id;
  document.getElementById(`comment-${id}`)?.scrollIntoView({ block: 'nearest' });
}

const reveal = (swiper: Swiper, [x, y] = MIDDLE): void =>
  swiper.reveal(x / MARK_SCALE, y / MARK_SCALE);

/** The middle of the part of a picture that shows, however it is zoomed. */
function middleInView(picture: HTMLElement): MarkPoint {
  const { x, y, width, height } = (
    picture.closest('.lightbox-stage') ?? picture
  ).getBoundingClientRect();
  return pointIn(picture.getBoundingClientRect(), x + width / 2, y + height / 2);
}

interface PinsProps {
  pins: Pin[];
  onPick?(id: string): void;
  onFocus?(mark: Mark): void;
}

/** It fills a positioned parent of the picture's own shape, so pins follow it through any zoom. */
export function Pins({ pins, onPick, onFocus }: PinsProps): JSX.Element {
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
            onFocus={({ currentTarget }) =>
              currentTarget.matches(':focus-visible') && onFocus?.(mark)
            }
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

interface SurfaceProps {
  swiper: Swiper;
  onMark(mark: Mark | null): void;
}

function MarkSurface({ swiper, onMark }: SurfaceProps): JSX.Element {
  const surface = useRef<HTMLDivElement>(null);
  const path = useSignal<Mark | null>(null);
  const isDrawing = useRef(false);

  useLayoutEffect(() => {
    surface.current?.focus({ preventScroll: true });
    if (surface.current?.matches(':focus-visible')) path.value = [middleInView(surface.current)];
    // A tap's click comes after the surface has gone, and would press the control that is there by then.
    surface.current?.addEventListener('touchend', (event) => event.preventDefault());
  }, [path]);

  const pointOf = (event: JSX.TargetedPointerEvent<HTMLElement>): MarkPoint =>
    pointIn(event.currentTarget.getBoundingClientRect(), event.clientX, event.clientY);

  function onKeyDown(event: JSX.TargetedKeyboardEvent<HTMLElement>): void {
    const mark = path.value ?? [middleInView(event.currentTarget)];
    const moved = markAfterKey(mark, event.key, event.shiftKey, swiper.zoom());
    if (moved) {
      path.value = moved;
      reveal(swiper, moved.at(-1));
    } else if (event.key === 'Enter' || event.key === ' ') onMark(mark);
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
        if (event.button !== 0) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        // A second finger makes it a pinch.
        isDrawing.current = event.isPrimary;
        path.value = event.isPrimary ? [pointOf(event)] : null;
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
export function PinLayer({ file, swiper }: { file: SharedFile; swiper: Swiper }): JSX.Element {
  const draft = draftMarkOn(file.id);
  const pins = pinsOn(useThread(file.photoId), file.id);

  function finish(mark: Mark | null): void {
    draft.value = mark;
    isMarking.value = false;
  }

  return (
    <>
      <Pins
        pins={[...pins, ...asDraft(draft.value)]}
        onPick={showComment}
        onFocus={([start]) => reveal(swiper, start)}
      />
      {isMarking.value && <MarkSurface swiper={swiper} onMark={finish} />}
    </>
  );
}
