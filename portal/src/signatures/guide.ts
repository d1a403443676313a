import { isFilled, missingFields, type Entries } from '@glassine/core/signatures/formats/answers';
import type { Field } from '@glassine/core/signatures/formats/fields';

export const elementIdOf = (field: Field): string => `field-${field.id}`;

/**
 * Where to lead the signer from `current`: on to the next empty field, so that optional ones are
 * offered once, and then back to whatever is still required.
 */
export function nextField(
  fields: Field[],
  entries: Entries,
  current: Field | undefined,
): Field | undefined {
  const ahead = fields.slice(current ? fields.indexOf(current) + 1 : 0);
  return ahead.find((field) => !isFilled(field, entries)) ?? missingFields(fields, entries)[0];
}

export function showField(field: Field): void {
  const element = document.getElementById(elementIdOf(field));
  const isCalm = matchMedia('(prefers-reduced-motion: reduce)').matches;
  element?.focus({ preventScroll: true });
  element?.scrollIntoView({
    block: 'center',
    inline: 'center',
    behavior: isCalm ? 'auto' : 'smooth',
  });
}
