import { isFilled } from '@glassine/core/signatures/formats/answers';
import { localDate } from '@glassine/core/signatures/dates';
import { toPoints, type Field, type Size } from '@glassine/core/signatures/formats/fields';
import { checkmark } from 'ionicons/icons';
import type { ComponentChild, JSX } from 'preact';
import { useLayoutEffect, useMemo, useState } from 'preact/hooks';
import { classes } from '../kit/classes';
import { Icon } from '../kit/Icon';
import { signatures as text } from '#words/signatures';
import { boxStyle } from '../pdf/boxStyle';
import { fittingPoints } from '../pdf/letter';
import { nearestTarget, TouchAreas } from '../pdf/touchAreas';
import { elementIdOf, showField } from './guide';
import { InkPicture } from './InkPicture';
import { useLabelOf } from './printedLabels';
import './SignerField.css';
import type { Draft, Filling } from './useFilling';

export const nameOfField = (field: Field): string => field.label || text.kinds[field.kind];

/** What the signed PDF will show there, or nothing while the field is empty. */
function answerIn(field: Field, draft: Draft): ComponentChild {
  if (!isFilled(field, draft)) return null;
  switch (field.kind) {
    case 'signature':
    case 'initials':
      return draft.hand && <InkPicture ink={draft.hand[field.kind]} />;
    case 'checkbox':
      return <Icon icon={checkmark} />;
    case 'name':
      return draft.hand?.name.text;
    case 'date':
      return localDate(Date.now());
    case 'text':
      return draft.texts[field.id];
  }
}

interface Props {
  field: Field;
  pageSize: Size;
  filling: Filling;
}

function SignerField({ field, pageSize, filling }: Props): JSX.Element {
  const { kind, required } = field;
  const label = useLabelOf()(field);
  const answer = answerIn(field, filling.draft);
  const isWords = typeof answer === 'string';
  const { width, height } = toPoints(field, pageSize);
  const words = isWords ? answer : '';
  const points = useMemo(
    () => words && fittingPoints(words, { width, height }),
    [words, width, height],
  );
  // The signer may have been led here before this page was laid out.
  const [wasAwaited] = useState(field === filling.current);
  useLayoutEffect(() => (wasAwaited ? showField(field) : undefined), [wasAwaited, field]);

  const look = {
    class: classes(
      'sign-field',
      `sign-field-${kind}`,
      Boolean(answer) && 'sign-field-filled',
      !required && 'sign-field-optional',
    ),
    style: { ...boxStyle(field), '--points': points },
  };
  if (kind === 'date') return <div {...look}>{answer}</div>;

  const called = nameOfField({ ...field, label });
  const name = required ? called : text.field.optional(called);
  const prompt = kind === 'signature' ? text.field.signHere : called;
  return (
    <button
      {...look}
      type="button"
      id={elementIdOf(field)}
      role={kind === 'checkbox' ? 'checkbox' : undefined}
      aria-label={isWords ? `${name}: ${answer}` : name}
      aria-checked={kind === 'checkbox' ? Boolean(answer) : undefined}
      aria-pressed={kind === 'signature' || kind === 'initials' ? Boolean(answer) : undefined}
      aria-current={field === filling.current}
      data-field={field.id}
      title={kind === 'checkbox' ? label : undefined}
    >
      {isWords || (!answer && kind !== 'checkbox') ? (
        <span dir="auto">{answer ?? prompt}</span>
      ) : (
        answer
      )}
    </button>
  );
}

/** One page's fields. */
export function SignerFields({
  fields,
  ...props
}: Omit<Props, 'field'> & { fields: Field[] }): JSX.Element {
  const pressable = fields.filter(({ kind }) => kind !== 'date');

  function onClick(event: JSX.TargetedMouseEvent<HTMLElement>): void {
    // A click from a keyboard or a screen reader has no place on the page.
    const target =
      event.detail === 0 ? (event.target as Element).closest('button') : nearestTarget(event);
    const field = pressable.find(({ id }) => id === target?.dataset.field);
    target?.focus({ preventScroll: true });
    if (field) props.filling.press(field);
  }

  return (
    <div class="sign-fields" onClick={onClick}>
      <TouchAreas fields={pressable} />
      {fields.map((field) => (
        <SignerField key={field.id} field={field} {...props} />
      ))}
    </div>
  );
}
