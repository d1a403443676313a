import type { Size } from '@glassine/core/signatures/formats/fields';
import type { Ink } from '@glassine/core/signatures/handwriting/ink';
import { traceInk } from '@glassine/core/signatures/handwriting/tracing';
import type { JSX, Ref } from 'preact';
import { useImperativeHandle, useLayoutEffect, useRef } from 'preact/hooks';
import SignaturePad, { type PointGroup } from 'signature_pad';
import { Button } from '../kit/Button';
import { signatures } from '#words/signatures';
import { useSize } from '../pdf/useSize';
import './paper.css';

const text = signatures.hand;

/** Whatever the screen has, since the drawing is traced from these pixels. */
const PIXEL_RATIO = 3;
const UNITS_PER_PIXEL = 8;
const EDGE = 12;
const PEN = { penColor: '#1d4e89', minWidth: 0.9, maxWidth: 2.4 };

export interface Drawing {
  /** Null while the pad is empty. */
  trace(): Ink | null;
}

function shrunkToFit(strokes: PointGroup[], { width, height }: Size): PointGroup[] {
  const excess = strokes
    .flatMap(({ points }) => points)
    .reduce((most, { x, y }) => Math.max(most, (x + EDGE) / width, (y + EDGE) / height), 1);
  return strokes.map((stroke) => ({
    ...stroke,
    points: stroke.points.map((point) => ({ ...point, x: point.x / excess, y: point.y / excess })),
  }));
}

export function DrawingPad({ drawing }: { drawing: Ref<Drawing> }): JSX.Element {
  const canvas = useRef<HTMLCanvasElement>(null);
  const pad = useRef<SignaturePad>();
  const { width, height } = useSize(canvas);

  useLayoutEffect(() => {
    const element = canvas.current;
    if (!element) return;
    // Sizing a canvas wipes it, as when a phone is turned, so the strokes are carried over.
    const strokes = pad.current?.toData() ?? [];
    Object.assign(element, { width: width * PIXEL_RATIO, height: height * PIXEL_RATIO });
    element.getContext('2d')?.scale(PIXEL_RATIO, PIXEL_RATIO);
    const sized = new SignaturePad(element, PEN);
    sized.fromData(shrunkToFit(strokes, { width, height }));
    pad.current = sized;
    return () => sized.off();
  }, [width, height]);

  useImperativeHandle(drawing, () => ({
    trace() {
      const surface = canvas.current?.getContext('2d');
      if (!surface || pad.current?.toData().length === 0) return null;
      return traceInk(
        surface.getImageData(0, 0, surface.canvas.width, surface.canvas.height),
        UNITS_PER_PIXEL,
      );
    },
  }));

  return (
    <div class="sign-paper sign-pad">
      <p class="sign-pad-hint" aria-hidden>
        {text.pad}
      </p>
      <canvas ref={canvas} role="img" aria-label={text.pad} />
      <Button variant="plain" onClick={() => pad.current?.clear()}>
        {text.clear}
      </Button>
    </div>
  );
}
