import { nearestBox, type Field } from '@glassine/core/signatures/formats/fields';
import type { JSX } from 'preact';
import { boxStyle } from './boxStyle';

/** A thumb's reach around each field, however small it is. Render it before the fields, so that it covers none. */
export function TouchAreas({ fields }: { fields: Field[] }): JSX.Element {
  return (
    <>
      {fields.map((field) => (
        <div key={field.id} class="pdf-touch-area" style={boxStyle(field)} />
      ))}
    </>
  );
}

/**
 * What a press was aimed at, of the elements with a `data-field` inside its listener. Touch areas
 * overlap, and fields may, so the element that was hit says only that something is within reach.
 */
export function nearestTarget(
  event: MouseEvent & { currentTarget: HTMLElement },
): HTMLElement | undefined {
  const targets = event.currentTarget.querySelectorAll<HTMLElement>('[data-field]');
  const boxes = Array.from(targets, (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x, y, width, height, element };
  });
  return nearestBox(boxes, { x: event.clientX, y: event.clientY })?.element;
}
