import { remindSigner } from '@glassine/core/api/contracts/signatures';
import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import type { SignatureRequest, Signer } from '@glassine/core/signatures/requests';
import { lacksLink, timelineOf } from '@glassine/core/signatures/timeline';
import { isPending, isTurnOf, standingAt } from '@glassine/core/rules/signatureStatus';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { toast } from '../../../components/feedback/toast';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../locales/format';
import { useAccount } from '../../../state/accounts/useAccount';
import { useSignedName } from '../../../state/signatures/checks';
import { useReason } from '../../../state/signatures/requests';
import { useRefreshRows } from '../../../state/workspaces/useRows';
import { useWorkspaceHub } from '../../../state/workspaces/useWorkspace';
import { HandOver } from '../../sharing/HandOver';
import { useHandedOver } from '../useHandedOver';
import { nameInPerson } from '../whoSigns';
import { Timeline } from './Timeline';

interface Props {
  request: SignatureRequest;
  signer: Signer;
}

function SendToSigner({ request, signer, linkId }: Props & { linkId: string }): ReactNode {
  const { id, title, workspaceId, expiresAt } = request;
  const open = useWorkspaceHub().open(workspaceId);
  const handedOver = useHandedOver();
  if (!open) return null;
  const hasSigned = signer.status === 'signed';
  const facts = { id, title, recipients: [signer.email], language: signer.language };
  return (
    <HandOver
      open={open}
      sending={
        hasSigned
          ? { ...facts, kind: 'signed', expiresAt: null }
          : { ...facts, kind: 'contract', expiresAt }
      }
      getUrl={() => fetchLinkUrl(open.account, open.workspace, linkId, id)}
      onHandedOver={
        hasSigned ? undefined : () => void handedOver(id, signer.seat).catch(toast.error)
      }
    />
  );
}

/** The ways to get a signer who is still awaited to their link. */
function Chasing({ request, signer, linkId }: Props & { linkId: string }): ReactNode {
  const { t } = useTranslation('signatures');
  const account = useAccount();
  const { id } = request;
  const isUnsent = lacksLink(signer);
  // Stays open once the link is handed over, since that may be a QR code that is being scanned.
  const [isSending, setSending] = useState(isUnsent);
  const reminding = useMutation({
    mutationFn: () => account.api.call(remindSigner, { params: { id, seat: signer.seat } }),
    onSuccess: () => toast.success(t('signer.reminded'), { description: signer.email }),
    onError: (error) => toast.error(error),
    onSettled: useRefreshRows(),
  });

  return (
    <>
      {signer.exposedAt !== null && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={t('signer.exposed')}
          message={t('signer.exposedDetail')}
        />
      )}
      {isUnsent ? (
        <Banner
          tone="warning"
          icon="key-outline"
          title={t('signer.unsent')}
          message={t('signer.unsentDetail')}
        />
      ) : (
        <Stack row gap="sm">
          <Button
            small
            variant="secondary"
            label={t('signer.remind')}
            disabled={!isTurnOf(request, signer.seat)}
            busy={reminding.isPending}
            onPress={reminding.mutate}
            style={styles.half}
          />
          <Button
            small
            variant={isSending ? 'ink' : 'secondary'}
            label={t('detail.sendAgain')}
            onPress={() => setSending(!isSending)}
            style={styles.half}
          />
        </Stack>
      )}
      {isSending && <SendToSigner request={request} signer={signer} linkId={linkId} />}
    </>
  );
}

/** The link is also where a signer gets their copy. */
function LinkAgain({ request, signer, linkId }: Props & { linkId: string }): ReactNode {
  const { t } = useTranslation('signatures');
  const [isSending, setSending] = useState(false);
  return (
    <>
      <Button
        small
        variant={isSending ? 'ink' : 'secondary'}
        label={t('signer.linkAgain')}
        onPress={() => setSending(!isSending)}
      />
      {isSending && <SendToSigner request={request} signer={signer} linkId={linkId} />}
    </>
  );
}

export function SignerCard({ request, signer, named }: Props & { named: boolean }): ReactNode {
  const { t } = useTranslation('signatures');
  const { userId } = useAccount();
  const { email, linkId } = signer;
  const reason = useReason(request, signer);
  const signedName = useSignedName(request, signer.seat);
  const now = Date.now();
  const inPerson = request.inPerson?.find(({ seat }) => seat === signer.seat);
  const address = !inPerson && linkId === null && request.createdBy === userId ? t('you') : email;
  const name = inPerson ? nameInPerson(inPerson) : signedName;
  const isAwaited = isPending(standingAt(request, now)) && isPending(signer.status);
  const steps = isAwaited && lacksLink(signer) ? [] : timelineOf(request, signer, now);
  const facts = joinFacts(
    request.roles?.[signer.seat],
    name && address,
    isAwaited && !isTurnOf(request, signer.seat) && t('signer.awaitsTurn'),
  );

  return (
    <Card role="group" aria-label={address || name}>
      {named && (
        <Stack gap="xxs">
          <Text variant="rowTitle">{name ?? address}</Text>
          {facts ? (
            <Text variant="detail" color="faint">
              {facts}
            </Text>
          ) : null}
        </Stack>
      )}
      {steps.length > 0 && <Timeline steps={steps} />}
      {steps.length > 0 && Boolean(reason || (isAwaited && linkId)) && <Divider />}
      {reason ? (
        <Text selectable color="muted">
          {t('signer.reason', { reason })}
        </Text>
      ) : null}
      {isAwaited && linkId ? <Chasing request={request} signer={signer} linkId={linkId} /> : null}
      {signer.status === 'signed' && linkId ? (
        <LinkAgain request={request} signer={signer} linkId={linkId} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
