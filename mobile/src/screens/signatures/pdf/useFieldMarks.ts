import type { Field } from '@glassine/core/signatures/formats/fields';
import { PREFILL_SEAT, SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import type { FieldMark } from '@glassine/core/signatures/frameMessages';
import { useTranslation } from 'react-i18next';
import { themes } from '../../../theme';

/** By seat. Fields lie on white paper, so they take the light colours in the dark too. */
const SEAT_COLORS = ['accent', 'heart', 'success', 'warning', 'faint', 'text', 'muted'] as const;

interface FieldMarks {
  nameOf(seat: number): string;
  markOf(field: Field): FieldMark;
}

/** How the sender sees fields, given the signers' addresses and roles so far. */
export function useFieldMarks(emails: string[], roles: (string | undefined)[] = []): FieldMarks {
  const { t } = useTranslation('signatures');

  function nameOf(seat: number): string {
    if (seat === SENDER_SEAT) return t('you');
    if (seat === PREFILL_SEAT) return t('prefill.seat');
    return roles[seat]?.trim() || emails[seat]?.trim() || t('fields.signer', { number: seat + 1 });
  }

  function markOf(field: Field): FieldMark {
    const caption = field.label || t(`kinds.${field.kind}`);
    const color = themes.light.colors[SEAT_COLORS[field.seat] ?? 'accent'];
    return {
      field,
      caption,
      color,
      label: t('fields.mark', { caption, signer: nameOf(field.seat) }),
    };
  }

  return { nameOf, markOf };
}
