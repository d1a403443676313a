import {
  listAnswers,
  type Entries,
  type ListedAnswer,
} from '@glassine/core/signatures/formats/answers';
import type { Field } from '@glassine/core/signatures/formats/fields';
import { listEarlier, type PlacedAnswer } from '@glassine/core/signatures/formats/placedAnswers';
import { checkbox, squareOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { classes } from '../kit/classes';
import { Icon } from '../kit/Icon';
import { signatures as text } from '#words/signatures';
import './AnswersInWords.css';
import { useLabelOf } from './printedLabels';
import type { Filling } from './useFilling';

/**
 * The labelled checkboxes among these fields, at full size. Drawn on the page, a label would hide
 * part of the document. Keyboards and screen readers use the box on the page, which has its label.
 */
export function CheckboxLabels({
  fields,
  filling,
}: {
  fields: Field[];
  filling: Filling;
}): JSX.Element | null {
  const labelOf = useLabelOf();
  const labelled = fields.filter((field) => field.kind === 'checkbox' && labelOf(field));
  if (labelled.length === 0) return null;
  return (
    <div class="checkbox-labels" aria-hidden="true">
      {labelled.map((field) => (
        <div
          key={field.id}
          class={classes('checkbox-label', field === filling.current && 'checkbox-label-current')}
          onClick={() => filling.press(field)}
        >
          <Icon icon={filling.draft.ticked.includes(field.id) ? checkbox : squareOutline} />
          <bdi>{labelOf(field)}</bdi>
        </div>
      ))}
    </div>
  );
}

function InWords({
  title,
  answers,
}: {
  title: string;
  answers: ListedAnswer[];
}): JSX.Element | null {
  const { unlabelled, states } = text.answers;
  const labelOf = useLabelOf();
  if (answers.length === 0) return null;
  return (
    <section class="answer-list" aria-label={title}>
      <h3 class="detail">{title}</h3>
      <dl>
        {answers.map(({ field, number, state, text: typed }) => (
          <div key={field.id}>
            <dt>
              <bdi>
                {labelOf(field) || unlabelled(text.kinds[field.kind], number, field.page + 1)}
              </bdi>
            </dt>
            <dd class={classes((state === 'empty' || state === 'unticked') && 'muted')}>
              <bdi>{state === 'typed' ? typed : states[state]}</bdi>
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}

export function AnswerList({
  fields,
  entries,
}: {
  fields: Field[];
  entries: Entries;
}): JSX.Element {
  return <InWords title={text.answers.title} answers={listAnswers(fields, entries)} />;
}

/** On a phone, a fee or a condition on the page is too small to be sure of. */
export function EarlierAnswers({ answers }: { answers: PlacedAnswer[] }): JSX.Element {
  return (
    <>
      {listEarlier(answers).map(({ seat, by, listed }) => (
        <InWords key={seat} title={text.answers.from(by)} answers={listed} />
      ))}
    </>
  );
}
