import type { SignatureRequest } from '@glassine/core/signatures/requests';
import type { Entries } from '@glassine/core/signatures/formats/answers';
import { fieldsOfSeat } from '@glassine/core/signatures/formats/fields';
import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../../components/feedback/Pending';
import { Sheet } from '../../../components/sheet/Sheet';
import { useSavedHand } from '../../../state/signatures/savedHand';
import { useLayout } from '../../../state/signatures/templates';
import { CountersignForm } from './CountersignForm';
import { HandForm } from './HandForm';

interface Props {
  request: SignatureRequest;
  onClose(): void;
}

interface StepsProps extends Props {
  entries: Entries | undefined;
  onEntries(entries: Entries): void;
}

function Steps({ request, onClose, ...filled }: StepsProps): ReactNode {
  const saved = useSavedHand();
  const layout = useLayout(request);
  const [isChanging, setChanging] = useState(false);

  if (saved.data === undefined) return <Pending query={saved} />;
  if (!layout.data) return <Pending query={layout} />;
  if (!saved.data || isChanging)
    return <HandForm name={saved.data?.name.text} onSaved={() => setChanging(false)} />;
  return (
    <CountersignForm
      request={request}
      hand={saved.data}
      fields={fieldsOfSeat(layout.data.fields, SENDER_SEAT)}
      {...filled}
      onChangeHand={() => setChanging(true)}
      onSigned={onClose}
    />
  );
}

export function CountersignSheet({ visible, ...props }: Props & { visible: boolean }): ReactNode {
  const { t } = useTranslation('signatures');
  // Held here, so that changing the signature or closing the sheet loses no answer.
  const [entries, setEntries] = useState<Entries>();
  return (
    <Sheet
      visible={visible}
      onClose={props.onClose}
      title={t('countersign.title')}
      subtitle={props.request.title}
    >
      <Steps {...props} entries={entries} onEntries={setEntries} />
    </Sheet>
  );
}
