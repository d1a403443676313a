import type { FormSeed } from '@glassine/core/crypto/formSeed';
import { contentsFor } from '@glassine/core/messages/drafts';
import { TIME_TO_SIGN } from '@glassine/core/rules/signatureLimits';
import { storeDocument } from '@glassine/core/signatures/documents';
import { layoutFrom, type Draft, type DraftDocument } from '@glassine/core/signatures/draft';
import { sendRequest, type SentRequest } from '@glassine/core/signatures/sendRequest';
import { saveTemplate } from '@glassine/core/signatures/templates';
import { StackActions } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { useSubmit, type Submission } from '../../../components/form/useSubmit';
import { confirm } from '../../../components/sheet/ask';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useServices } from '../../../services/useServices';
import { useAccount } from '../../../state/accounts/useAccount';
import { useUsualMessage } from '../../../state/messages/useMessage';
import { useWorkspaceOf } from '../../../state/signatures/requests';
import { useRefreshRows } from '../../../state/workspaces/useRows';
import { useLetterer } from '../pdf/useLetterer';
import { useHandedOver } from '../useHandedOver';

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
  const { t } = useTranslation('signatures', { keyPrefix: 'mail' });
  const account = useAccount();
  const { composeMail, composerAbilities, haptic } = useServices();
  const navigation = useAppNavigation();
  const workspaceOf = useWorkspaceOf();
  const refresh = useRefreshRows();
  const handedOver = useHandedOver();
  const usualMessage = useUsualMessage(workspaceId);
  const { letter, workshop } = useLetterer();
  const [isSent, setSent] = useState(false);

  /** A browser opens a composer only for a press, so each signer after the first takes a question. */
  async function mailSigners(
    { title, signers, language }: Order,
    { id, urls }: SentRequest,
  ): Promise<void> {
    for (const [seat, { email }] of signers.entries()) {
      const question = {
        title: t('nextTitle'),
        message: t('nextMessage', { email }),
        confirmLabel: t('next'),
        cancelLabel: t('later'),
      };
      if (seat > 0 && !(await confirm(question))) return;
      const to = [email];
      const facts = { id, title, language, recipients: to, expiresAt: Date.now() + TIME_TO_SIGN };
      const message = await usualMessage({ ...facts, kind: 'contract' }, urls[seat] ?? '');
      if (!(await composeMail({ to, ...contentsFor(message, await composerAbilities()) }))) return;
      await handedOver(id, seat);
    }
  }

  async function send(order: Order, seed: FormSeed): Promise<string> {
    const workspace = workspaceOf({ workspaceId });
    const document = await storeDocument(account, workspace, order.document, seed);
    const sent = await sendRequest(account, workspace, { ...order, document }, letter, seed);
    setSent(true);
    haptic('success');
    // The request exists by now, and both of these can be done again from its screen.
    const layout = layoutFrom({ ...order, document });
    await Promise.all([
      order.byMail && mailSigners(order, sent).catch(toast.error),
      order.templateName &&
        saveTemplate(account, workspace, layout, order.templateName, seed).catch(toast.error),
    ]);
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
