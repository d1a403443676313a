import type { SignatureRequest } from '@glassine/core/signatures/requests';
import type { Entries } from '@glassine/core/signatures/formats/answers';
import type { Point } from '@glassine/core/signatures/handwriting/ink';
import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import {
  useEffect,
  useEffectEvent,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../../components/feedback/Pending';
import { toast } from '../../../components/feedback/toast';
import { Sheet } from '../../../components/sheet/Sheet';
import { useUnsavedWork } from '../../../navigation/unsavedWork';
import { useSavedHand } from '../../../state/signatures/savedHand';
import { useAnswersSoFar } from '../../../state/signatures/checks';
import { CountersignForm } from './CountersignForm';
import { HandForm } from './HandForm';

interface Props {
  request: SignatureRequest;
  onClose(): void;
}

interface StepsProps extends Props {
  entries: Entries | undefined;
  onEntries(entries: Entries): void;
  strokes: Point[][];
  onStrokes: Dispatch<SetStateAction<Point[][]>>;
}

function Steps({ request, onClose, strokes, onStrokes, ...filled }: StepsProps): ReactNode {
  const saved = useSavedHand();
  const soFar = useAnswersSoFar(request);
  const [isChanging, setChanging] = useState(false);

  function showForm(): void {
    onStrokes([]);
    setChanging(false);
  }

  if (saved.data === undefined) return <Pending query={saved} />;
  if (!soFar.data) return <Pending query={soFar} />;
  if (!saved.data || isChanging)
    return (
      <HandForm
        name={saved.data?.name.text}
        strokes={strokes}
        onStrokes={onStrokes}
        onSaved={showForm}
      />
    );
  return (
    <CountersignForm
      request={request}
      hand={saved.data}
      soFar={soFar.data}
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
  const [strokes, setStrokes] = useState<Point[][]>([]);
  useUnsavedWork(entries !== undefined || strokes.length > 0);

  // The sheet would cover answers that arrive while it is open.
  const others = props.request.signers.filter(
    ({ seat, status }) => seat !== SENDER_SEAT && status === 'signed',
  ).length;
  const makeWay = useEffectEvent(() => {
    if (!visible) return;
    props.onClose();
    toast.info(t('countersign.overtaken'));
  });
  useEffect(() => makeWay(), [others]);

  function finish(): void {
    setEntries(undefined);
    props.onClose();
    toast.success(t('countersign.done'));
  }

  return (
    <Sheet
      visible={visible}
      onClose={props.onClose}
      title={t('countersign.title')}
      subtitle={props.request.title}
    >
      <Steps
        request={props.request}
        entries={entries}
        onEntries={setEntries}
        strokes={strokes}
        onStrokes={setStrokes}
        onClose={finish}
      />
    </Sheet>
  );
}
