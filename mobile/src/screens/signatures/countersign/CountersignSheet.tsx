import { ignoreFailure } from '@glassine/core/pacing';
import type { SignatureRequest } from '@glassine/core/signatures/requests';
import type { Entries } from '@glassine/core/signatures/formats/answers';
import type { Point } from '@glassine/core/signatures/handwriting/ink';
import type { Answer } from '@glassine/core/signatures/signerVisit';
import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import {
  useEffect,
  useEffectEvent,
  useRef,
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

interface StepsProps {
  request: SignatureRequest;
  send(answer: Answer): Promise<void>;
  entries: Entries | undefined;
  onEntries(entries: Entries): void;
  strokes: Point[][];
  onStrokes: Dispatch<SetStateAction<Point[][]>>;
}

function Steps({ request, strokes, onStrokes, ...filled }: StepsProps): ReactNode {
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
    />
  );
}

export function CountersignSheet({ visible, ...props }: Props & { visible: boolean }): ReactNode {
  const { t } = useTranslation('signatures');
  // Held here, so that changing the signature or closing the sheet loses no answer.
  const [entries, setEntries] = useState<Entries>();
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const lastSent = useRef<Answer>(undefined);
  const signed = props.request.signers.filter(({ status }) => status === 'signed');
  const hasSigned = signed.some(({ seat }) => seat === SENDER_SEAT);
  useUnsavedWork(!hasSigned && (entries !== undefined || strokes.length > 0));

  // The sheet would cover answers that arrive while it is open.
  const others = signed.filter(({ seat }) => seat !== SENDER_SEAT).length;
  const makeWay = useEffectEvent(() => {
    if (!visible) return;
    props.onClose();
    toast.info(t('countersign.overtaken'));
  });
  useEffect(() => makeWay(), [others]);

  // Our reply may be lost, or another device may have signed. The server accepts only the same answers again.
  const findOut = useEffectEvent(async () => {
    if (!visible) return;
    props.onClose();
    const wasOurs = await lastSent.current?.().then(() => true, ignoreFailure);
    if (wasOurs) toast.success(t('countersign.done'));
    else toast.info(t('countersign.signedAlready'));
  });
  useEffect(() => {
    if (hasSigned) void findOut();
  }, [hasSigned]);

  async function send(answer: Answer): Promise<void> {
    lastSent.current = answer;
    await answer();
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
        send={send}
      />
    </Sheet>
  );
}
