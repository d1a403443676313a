import { groupBy } from '../../lists';
import { PREFILL_SEAT } from '../../rules/signatureLimits';
import { signingDate } from '../dates';
import type { Ink } from '../handwriting/ink';
import type { Writing } from '../handwriting/writing';
import { listAnswers, type ListedAnswer } from './answers';
import { fieldsOfSeat, type Field } from './fields';
import type { Filled } from './submission';
import type { Terms } from './terms';

/** One person's signing, with or without a receipt. */
export interface Signed {
  seat: number;
  answers: Filled;
  signedAt: number;
}

/** What the signed PDF shows in one field. One that was left empty has none of the last three. */
export interface PlacedAnswer {
  field: Field;
  /** The signer's name. Left out for what the sender filled in. */
  by?: string;
  writing?: Writing;
  ink?: Ink;
  ticked?: boolean;
}

function answerIn({ id, kind }: Field, { answers, signedAt }: Signed): Partial<PlacedAnswer> {
  const ticked = answers.ticked.includes(id);
  switch (kind) {
    case 'signature':
    case 'initials':
      return ticked ? { ink: answers[kind] } : {};
    case 'name':
      return { writing: answers.name };
    case 'date':
      return { writing: { text: signingDate(signedAt, answers.utcOffsetMinutes) } };
    case 'text':
      return { writing: answers.texts[id] };
    case 'checkbox':
      return { ticked };
  }
}

/** Each field takes its own signer's answer. Those of people who have not signed are left out. */
export function placeAnswers(
  { fields, prefilled }: Pick<Terms, 'fields' | 'prefilled'>,
  signed: Signed[],
): PlacedAnswer[] {
  return fields.flatMap((field): PlacedAnswer[] => {
    if (field.seat === PREFILL_SEAT) return [{ field, writing: prefilled?.[field.id] }];
    const theirs = signed.find(({ seat }) => seat === field.seat);
    return theirs ? [{ field, by: theirs.answers.name.text, ...answerIn(field, theirs) }] : [];
  });
}

/** It can change what a later signer agrees to, as a signature, a name or a date cannot. */
const isCondition = ({ kind }: Field): boolean => kind === 'text' || kind === 'checkbox';

/** The seats whose signing need not stop this one: those shown, and those with nothing to read. */
export const seatsSeen = ({ signers, fields }: Terms, shown: { seat: number }[]): number[] =>
  signers
    .map(({ seat }) => seat)
    .filter(
      (seat) =>
        shown.some((each) => each.seat === seat) ||
        !fields.some((field) => field.seat === seat && isCondition(field)),
    );

/** What each of the others decided, in words. */
export function listEarlier(
  answers: PlacedAnswer[],
): { seat: number; by?: string; listed: ListedAnswer[] }[] {
  const conditions = answers.filter(({ field }) => isCondition(field));
  return [...groupBy(conditions, ({ field }) => field.seat)].map(([seat, theirs]) => ({
    seat,
    by: theirs[0]?.by,
    listed: listAnswers(
      fieldsOfSeat(
        theirs.map(({ field }) => field),
        seat,
      ),
      {
        ticked: theirs.flatMap(({ field, ticked }) => (ticked ? field.id : [])),
        texts: Object.fromEntries(
          theirs.map(({ field, writing }) => [field.id, writing?.text ?? '']),
        ),
      },
    ),
  }));
}
