import { fieldsOfSeat } from '@glassine/core/signatures/formats/fields';
import { placeAnswers } from '@glassine/core/signatures/formats/placedAnswers';
import type { FromFrame, SigningView } from '@glassine/core/signatures/frameMessages';
import type { Run } from '@glassine/core/signatures/inPerson/run';
import { isApiError } from '@glassine/core/api/errors';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/useServices';
import { useTheme } from '../../../theme';
import { PdfView } from '../pdf/PdfView';
import type { Send } from '../pdf/useFrame';
import type { Turns } from './useTurns';

/** The signer's own page, in the frame that shows PDFs. */
export function SigningFrame({
  run: { terms, pdf },
  turns,
  subtitle,
}: {
  run: Run;
  turns: Turns;
  subtitle: string;
}): ReactNode {
  const { t } = useTranslation('inPerson');
  const { haptic } = useServices();
  const { scheme, colors } = useTheme();
  const { turn, signer, release } = turns;

  const view = useMemo((): SigningView => {
    const { page, card, text, muted, accent, onAccent } = colors;
    return {
      mode: 'signing',
      turn,
      title: terms.title.text,
      subtitle,
      fields: signer ? fieldsOfSeat(terms.fields, signer.seat) : [],
      allFields: terms.fields,
      answers: placeAnswers(terms, release?.signed ?? []),
      scheme,
      colors: { page, card, text, muted, accent, 'on-accent': onAccent },
    };
  }, [terms, turn, signer, release, subtitle, scheme, colors]);

  function onEvent(message: FromFrame, reply: Send): void {
    if (!('turn' in message) || message.turn !== turn) return;
    if (message.type === 'declined') return turns.decline();
    turns.sign(message.filled).then(
      () => haptic('success'),
      (error: unknown) =>
        reply({ type: 'refused', message: isApiError(error) ? error.message : t('notSaved') }),
    );
  }

  return <PdfView bytes={pdf} label={terms.title.text} view={view} onEvent={onEvent} />;
}
