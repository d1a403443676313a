import type { FormSeed } from '@glassine/core/crypto/formSeed';
import { storeDocument } from '@glassine/core/signatures/documents';
import type { Draft, DraftDocument } from '@glassine/core/signatures/draft';
import { sendRequest, type SentRequest } from '@glassine/core/signatures/sendRequest';
import { saveTemplate } from '@glassine/core/signatures/templates';
import { StackActions } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { toast } from '../../../components/feedback/toast';
import { useSubmit, type Submission } from '../../../components/form/useSubmit';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useServices } from '../../../services/useServices';
import { useAccount } from '../../../state/accounts/useAccount';
import { useWorkspaceOf } from '../../../state/signatures/requests';
import { useRefreshRows } from '../../../state/workspaces/useRows';
import { useLetterer } from '../pdf/useLetterer';
import { useInvitation } from '../useInvitation';

interface Order extends Omit<Draft, 'document'> {
  document: DraftDocument;
  templateName: string | null;
  byMail: boolean;
}

interface Sender {
  /** Gives the new request's id, and moves on to its screen. */
  sending: Submission<Order, string>;
  /** True as soon as the request exists, while the mail may still be being written. */
  isSent: boolean;
  workshop: ReactNode;
}

export function useSend(workspaceId: string, savedSeed?: FormSeed): Sender {
  const account = useAccount();
  const { composeMail, haptic } = useServices();
  const navigation = useAppNavigation();
  const workspaceOf = useWorkspaceOf();
  const refresh = useRefreshRows();
  const invitation = useInvitation();
  const { letter, workshop } = useLetterer();
  const [isSent, setSent] = useState(false);

  /** A browser opens one composer at a time, so other signers are mailed from the next screen. */
  async function mailFirstSigner(
    { title, signers: [first] }: Order,
    { id, urls: [url] }: SentRequest,
  ): Promise<void> {
    if (!first || !url) return;
    const mail = {
      to: [first.email],
      subject: invitation.subject(title),
      body: invitation.message(title, url),
    };
    if (await composeMail(mail)) await invitation.handedOver(id, 0);
  }

  async function send(order: Order, seed: FormSeed): Promise<string> {
    const workspace = workspaceOf({ workspaceId });
    const document = await storeDocument(account, workspace, order.document, seed);
    const sent = await sendRequest(account, workspace, { ...order, document }, letter, seed);
    setSent(true);
    haptic('success');
    // The request exists by now, and both of these can be done again from its screen.
    const layout = { ...order, document, signerCount: order.signers.length };
    if (order.byMail) await mailFirstSigner(order, sent).catch(toast.error);
    if (order.templateName)
      await saveTemplate(account, workspace, layout, order.templateName, seed).catch(toast.error);
    void refresh();
    return sent.id;
  }

  const sending = useSubmit(send, { seed: savedSeed, onError: toast.error });

  // In an effect, so that the form has stopped guarding its draft by then.
  const id = sending.data;
  useEffect(() => {
    if (id) navigation.dispatch(StackActions.replace('Signature', { id }));
  }, [id, navigation]);

  return { sending, isSent, workshop };
}
