import { newId } from '@glassine/core/crypto/random';
import type { DraftDetails, DraftDocument } from '@glassine/core/signatures/draft';
import {
  placeField,
  type Field,
  type FieldKind,
  type PrefillFormat,
  type Spot,
} from '@glassine/core/signatures/formats/fields';
import type { FromFrame } from '@glassine/core/signatures/frameMessages';
import { MAX_FIELDS, PREFILL_SEAT, SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chips } from '../../../components/controls/Chips';
import { toast } from '../../../components/feedback/toast';
import { Screen } from '../../../components/screen/Screen';
import { useAccount } from '../../../state/accounts/useAccount';
import { useDraftPdf } from '../../../state/signatures/documents';
import { space } from '../../../theme';
import { PdfStage } from '../pdf/PdfStage';
import { PdfView } from '../pdf/PdfView';
import { useFieldMarks } from '../pdf/useFieldMarks';
import { FieldPalette } from './FieldPalette';
import { askForLabel, FieldSettings } from './FieldSettings';

interface Props {
  document: DraftDocument;
  details: DraftDetails;
  fields: Field[];
  onChange(fields: Field[]): void;
  onDone(): void;
}

export function FieldEditor({ document, details, fields, onChange, onDone }: Props): ReactNode {
  const { t } = useTranslation(['signatures', 'common']);
  const { primitives } = useAccount();
  const pdf = useDraftPdf(document);
  const middle = useRef<Spot>(undefined);
  const [isShown, setShown] = useState(false);
  const [seat, setSeat] = useState(0);
  const [selectedId, select] = useState<string | null>(null);

  const { nameOf, markOf } = useFieldMarks(
    details.signers.map(({ email }) => email),
    details.signers.map(({ role }) => role),
  );
  const seats = [
    ...details.signers.keys(),
    ...(details.countersign ? [SENDER_SEAT] : []),
    PREFILL_SEAT,
  ].map((value) => ({ value, label: nameOf(value) }));
  const replace = (field: Field): void =>
    onChange(fields.map((each) => (each.id === field.id ? field : each)));
  const remove = (id: string): void => onChange(fields.filter((field) => field.id !== id));

  async function add(kind: FieldKind, format?: PrefillFormat): Promise<void> {
    if (fields.length >= MAX_FIELDS) return toast.error(t('fields.full', { count: MAX_FIELDS }));
    if (!middle.current) return;
    const label = format && (await askForLabel({ seat }));
    if (label === null) return;
    const field = {
      ...placeField({ id: newId(primitives), kind, seat }, middle.current, fields),
      format,
      label,
    };
    onChange([...fields, field]);
    select(field.id);
  }

  function chooseSeat(chosen: number): void {
    setSeat(chosen);
    select(null);
  }

  function onEvent(message: FromFrame): void {
    if (message.type === 'looking') {
      middle.current = message.spot;
      setShown(true);
    } else if (message.type === 'selected') {
      select(message.id);
      setSeat(fields.find(({ id }) => id === message.id)?.seat ?? seat);
    } else if (message.type === 'changed') replace(message.field);
    else if (message.type === 'removed') remove(message.id);
  }

  return (
    <Screen
      title={t('form.place')}
      onBack={onDone}
      actions={<Button small label={t('common:done')} onPress={onDone} />}
      toolbar={
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.seats}
        >
          <Chips label={t('fields.whose')} options={seats} value={seat} onChange={chooseSeat} />
        </ScrollView>
      }
      footer={
        <>
          <FieldSettings
            field={fields.find(({ id }) => id === selectedId)}
            seats={seats}
            onChange={(field) => {
              replace(field);
              setSeat(field.seat);
            }}
            onRemove={remove}
          />
          <FieldPalette
            disabled={!isShown}
            isPrefill={seat === PREFILL_SEAT}
            onAdd={(...what) => void add(...what)}
          />
        </>
      }
    >
      <PdfStage query={pdf}>
        <PdfView
          bytes={pdf.data}
          label={document.name}
          view={{
            mode: 'pages',
            label: document.name,
            marks: fields.map(markOf),
            replacing: fields,
            editable: true,
            selectedId,
          }}
          onEvent={onEvent}
        />
      </PdfStage>
    </Screen>
  );
}

const styles = StyleSheet.create({ seats: { paddingVertical: space.xs } });
