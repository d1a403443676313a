import { countersign, type AnswersSoFar } from '@glassine/core/signatures/countersign';
import type { SignatureRequest } from '@glassine/core/signatures/requests';
import {
  initialEntries,
  listAnswers,
  missingFields,
  withTick,
  writeTexts,
  type Entries,
  type ListedAnswer,
} from '@glassine/core/signatures/formats/answers';
import { utcOffsetAt } from '@glassine/core/signatures/dates';
import { fieldsOfSeat, type Field } from '@glassine/core/signatures/formats/fields';
import {
  listEarlier,
  placeAnswers,
  seatsSeen,
} from '@glassine/core/signatures/formats/placedAnswers';
import type { Hand } from '@glassine/core/signatures/handwriting/hand';
import { toSvgPath } from '@glassine/core/signatures/handwriting/ink';
import type { Answer } from '@glassine/core/signatures/signerVisit';
import { MAX_TEXT_LENGTH, SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { Card } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { Checkbox } from '../../../components/controls/Checkbox';
import { TextButton } from '../../../components/controls/TextButton';
import { errorMessage } from '../../../components/feedback/errorMessage';
import { FieldNote } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../state/accounts/useAccount';
import { useRefreshRows } from '../../../state/workspaces/useRows';
import { useTheme } from '../../../theme';
import { useLetterer } from '../pdf/useLetterer';

const SAMPLE_HEIGHT = 72;

interface Props {
  request: SignatureRequest;
  hand: Hand;
  soFar: AnswersSoFar;
  /** Undefined until something is filled in. */
  entries: Entries | undefined;
  onEntries(entries: Entries): void;
  onChangeHand(): void;
  send(answer: Answer): Promise<void>;
}

/** The saved signature and initials go wherever they were asked for. */
function signedEverywhere(fields: Field[]): Entries {
  const { ticked, texts } = initialEntries(fields);
  const signed = fields.filter(({ kind }) => kind === 'signature' || kind === 'initials');
  return { ticked: [...ticked, ...signed.map(({ id }) => id)], texts };
}

type NamedAnswer = ListedAnswer & { label: string };

function AnswerList({ title, answers }: { title: string; answers: NamedAnswer[] }): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'answers' });
  return (
    <Card>
      <Stack gap="sm" role="region" aria-label={title}>
        <Text variant="label" color="faint">
          {title}
        </Text>
        {answers.map(({ field, label, state, text }) => (
          <Text key={field.id} color="muted">
            {label}: <Text variant="rowTitle">{state === 'typed' ? text : t(state)}</Text>
          </Text>
        ))}
      </Stack>
    </Card>
  );
}

export function CountersignForm({
  request,
  hand,
  soFar: { terms, signed },
  entries: given,
  onEntries,
  onChangeHand,
  send,
}: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const { colors } = useTheme();
  const account = useAccount();
  const { letter, workshop } = useLetterer();
  const [consents, setConsents] = useState(false);
  const [hasTried, setTried] = useState(false);
  const fields = fieldsOfSeat(terms.fields, SENDER_SEAT);
  const entries = given ?? signedEverywhere(fields);
  const missing = missingFields(fields, entries);
  const answers = listAnswers(fields, entries).map(named);

  function named(answer: ListedAnswer): NamedAnswer {
    const { label, kind, page } = answer.field;
    const place = { kind: t(`kinds.${kind}`), number: answer.number, page: page + 1 };
    return { ...answer, label: label || t('answers.unlabelled', place) };
  }

  const signing = useMutation({
    async mutationFn() {
      const texts = await writeTexts(letter, fields, entries);
      const utcOffsetMinutes = utcOffsetAt(Date.now());
      const filled = { ...hand, ...entries, texts, utcOffsetMinutes, consent: true as const };
      await send(() => countersign(account, request, filled, seatsSeen(terms, signed)));
    },
    onSettled: useRefreshRows(),
  });

  function submit(): void {
    setTried(true);
    if (missing.length === 0) signing.mutate();
  }

  function question({ field, label }: NamedAnswer): ReactNode {
    const { id, kind } = field;
    const error = hasTried && missing.includes(field) ? t('countersign.needed') : undefined;
    if (kind === 'text') {
      const onChangeText = (text: string): void =>
        onEntries({ ...entries, texts: { ...entries.texts, [id]: text } });
      return (
        <TextField
          key={id}
          label={label}
          error={error}
          maxLength={MAX_TEXT_LENGTH}
          value={entries.texts[id] ?? ''}
          onChangeText={onChangeText}
        />
      );
    }
    return (
      kind === 'checkbox' && (
        <Stack key={id} gap="xxs">
          <Checkbox
            label={label}
            value={entries.ticked.includes(id)}
            onChange={(on) =>
              onEntries({ ...entries, ticked: withTick(entries.ticked, field, on, fields) })
            }
          />
          <FieldNote error={error} />
        </Stack>
      )
    );
  }

  const { signature } = hand;
  return (
    <>
      {listEarlier(placeAnswers(terms, signed)).map(
        ({ seat, by, listed }) =>
          by && (
            <AnswerList
              key={seat}
              title={t('answers.from', { name: by })}
              answers={listed.map(named)}
            />
          ),
      )}
      <Card>
        <Stack row>
          <Stack grow role="img" aria-label={t('countersign.yours')}>
            <Svg
              height={SAMPLE_HEIGHT}
              width="100%"
              viewBox={`0 0 ${signature.width} ${signature.height}`}
              preserveAspectRatio="xMinYMid"
            >
              <Path d={toSvgPath(signature)} fill={colors.accent} />
            </Svg>
          </Stack>
          <TextButton label={t('countersign.change')} onPress={onChangeHand} />
        </Stack>
      </Card>
      {answers.map(question)}
      {answers.length > 0 && <AnswerList title={t('answers.title')} answers={answers} />}
      <Checkbox label={t('countersign.consent')} value={consents} onChange={setConsents} />
      <FieldNote error={signing.error ? errorMessage(signing.error) : undefined} />
      <Button
        label={t('countersign.submit')}
        disabled={!consents}
        busy={signing.isPending}
        onPress={submit}
      />
      {workshop}
    </>
  );
}
