import { newId } from '@glassine/core/crypto/random';
import { MAX_FIELDS } from '@glassine/core/rules/signatureLimits';
import { findFormBoxes, type DraftDocument } from '@glassine/core/signatures/draft';
import { replacesBox } from '@glassine/core/signatures/formats/fields';
import type { FormBox } from '@glassine/core/signatures/pdf/formBoxes';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { toast } from '../../../components/feedback/toast';
import { SettingRow } from '../../../components/rows/SettingRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Group } from '../../../components/content/Card';
import { Page } from '../../../components/screen/Page';
import { useCover } from '../../../navigation/useCover';
import { useAccount } from '../../../state/accounts/useAccount';
import { useDraftPdf } from '../../../state/signatures/documents';
import { BesideDocument } from '../BesideDocument';
import { ChosenDocument } from './ChosenDocument';
import { DocumentChooser } from './DocumentChooser';
import { FieldEditor } from './FieldEditor';
import type { LayoutEditor } from './useLayoutEditor';

interface Props {
  editor: LayoutEditor;
}

/** Shown in place of the form, with an entry of its own in a browser's history. */
export function LayoutStep({ editor }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const { document, fields, placed } = editor;
  const leave = (): void => editor.setStep(null);
  useCover({ onBack: leave, onLeft: leave });

  if (editor.step === 'replacing' || !document) {
    return (
      <Page title={t('form.replaceTitle')} onBack={leave}>
        <DocumentChooser
          workspaceId={editor.workspaceId}
          onChoose={(chosen) => void editor.choose(chosen)}
        />
      </Page>
    );
  }
  const hidden = placed.filter((field) => !fields.includes(field));
  return (
    <FieldEditor
      document={document}
      details={editor.values}
      fields={fields}
      onChange={(shown) => editor.setPlaced([...shown, ...hidden])}
      onDone={leave}
    />
  );
}

function useFormBoxes(document: DraftDocument): FormBox[] {
  const { data: bytes } = useDraftPdf(document.hasForm === false ? undefined : document);
  const [found, setFound] = useState<{ bytes: unknown; boxes: FormBox[] }>();
  useEffect(() => {
    if (bytes) findFormBoxes(bytes).then((boxes) => setFound({ bytes, boxes }), toast.error);
  }, [bytes]);
  return found && found.bytes === bytes ? found.boxes : [];
}

/** Offers those of the PDF's own boxes that no field has taken the place of. */
function FormBoxesOffer({
  editor: { placed, setPlaced },
  document,
}: Props & { document: DraftDocument }): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'boxes' });
  const { primitives } = useAccount();
  const offered = useFormBoxes(document)
    .filter((box) => !placed.some((field) => field.page === box.page && replacesBox(field, box)))
    .slice(0, MAX_FIELDS - placed.length);
  if (offered.length === 0) return null;
  const count = offered.length;
  const onPress = (): void =>
    setPlaced([...placed, ...offered.map((box) => ({ ...box, id: newId(primitives), seat: 0 }))]);
  return (
    <Banner
      icon="checkbox-outline"
      title={t('title', { count })}
      action={{ label: t('use', { count }), onPress }}
    />
  );
}

export function LayoutBeside({ editor, children }: PropsWithChildren<Props>): ReactNode {
  const { document } = editor;
  const chosen = document && (
    <>
      <ChosenDocument document={document} onReplace={() => editor.setStep('replacing')} />
      <FormBoxesOffer editor={editor} document={document} />
    </>
  );
  return <BesideDocument document={chosen}>{children}</BesideDocument>;
}

export function PlaceFieldsRow({ editor: { fields, setStep } }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  return (
    <SettingRow
      icon="scan-outline"
      label={t('form.place')}
      hint={fields.length === 0 ? t('form.placeHint') : undefined}
      value={fields.length > 0 ? t('fields.count', { count: fields.length }) : undefined}
      onPress={() => setStep('placing')}
    />
  );
}

/** The choices that a template keeps. The children are more rows. */
export function LayoutChoices({ editor, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'form' });
  const { countersign, inOrder = false, signers } = editor.values;
  const set = (name: 'countersign' | 'inOrder') => (on: boolean) =>
    editor.form.setValue(name, on, { shouldDirty: true });
  return (
    <Group>
      <PlaceFieldsRow editor={editor} />
      <SwitchRow
        icon="create-outline"
        label={t('countersign')}
        value={countersign}
        onChange={set('countersign')}
      />
      {(countersign || signers.length > 1) && (
        <SwitchRow
          icon="list-outline"
          label={t('inOrder')}
          hint={t(countersign ? 'inOrderHintWithYou' : 'inOrderHint')}
          value={inOrder}
          onChange={set('inOrder')}
        />
      )}
      {children}
    </Group>
  );
}
