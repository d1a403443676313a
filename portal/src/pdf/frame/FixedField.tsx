import type { FieldMark } from '@glassine/core/signatures/frameMessages';
import type { JSX } from 'preact';
import { boxStyle } from '../boxStyle';

export const lookOf = ({
  field,
  color,
  label,
}: FieldMark): Pick<JSX.HTMLAttributes, 'class' | 'style' | 'aria-label'> => ({
  class: field.required ? 'placed' : 'placed placed-optional',
  style: { ...boxStyle(field), color },
  'aria-label': label,
});

export function Caption({ field, caption }: FieldMark): JSX.Element {
  return <span class="placed-caption">{field.kind === 'checkbox' ? '✓' : caption}</span>;
}

/** A field of a request that has been sent. A tick in its checkbox would read as an answer. */
export function FixedField({ mark }: { mark: FieldMark }): JSX.Element {
  return (
    <div {...lookOf(mark)} role="img">
      {mark.field.kind !== 'checkbox' && <Caption {...mark} />}
    </div>
  );
}
