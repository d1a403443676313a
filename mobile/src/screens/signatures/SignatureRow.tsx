import type { SignatureRequest } from '@glassine/core/signatures/requests';
import {
  awaitsCountersignature,
  dateOf,
  lacksLink,
  shownStageAt,
  signedCount,
} from '@glassine/core/signatures/timeline';
import { daysLeft, isPending, standingAt } from '@glassine/core/rules/signatureStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Row } from '../../components/rows/Row';
import { Stack } from '../../components/Stack';
import { formatAgo, formatDate, joinFacts } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAccount } from '../../state/accounts/useAccount';
import { useOtherWorkspaceName } from '../../state/workspaces/useWorkspace';
import { StagePill } from './StagePill';
import { whoSigns } from './whoSigns';

/** In a narrower window, a pill beside the words leaves too little room for the addresses. */
const PILL_BESIDE_FROM = { one: 360, several: 480 };

interface Props {
  request: SignatureRequest;
  /** For a list in which many may have one title. */
  namesSigners?: boolean;
}

export function SignatureRow({ request, namesSigners }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const { userId } = useAccount();
  const navigation = useAppNavigation();
  const { id, title, signers } = request;
  const elsewhere = useOtherWorkspaceName(request.workspaceId);
  const addresses = namesSigners && request.emails.length > 1 ? 'several' : 'one';
  const isNarrow = useWindowDimensions().width < PILL_BESIDE_FROM[addresses];
  const now = Date.now();
  const who = whoSigns(request);

  function latestNews(): string {
    const all = signers.length;
    const signed = signedCount(request);
    const viewedAt = Math.max(...signers.map((signer) => signer.viewedAt ?? 0));
    const unsent = signers.filter(lacksLink).length;
    if (unsent > 0 && unsent < request.emails.length) return t('list.toSend', { count: unsent });
    if (signed === all - 1 && awaitsCountersignature(request, userId, now))
      return t('list.yourTurn');
    // Then its pill has the count.
    if (shownStageAt(request, now) === 'underWay') return namesSigners ? who : '';
    if (signed > 0) return t('list.signedOf', { signed, all });
    return viewedAt > 0 && !namesSigners ? t('list.viewed', { when: formatAgo(viewedAt) }) : who;
  }

  const subtitle = isPending(standingAt(request, now))
    ? joinFacts(latestNews(), t('daysLeft', { count: daysLeft(request.expiresAt, now) }))
    : joinFacts(who, formatDate(dateOf(request)));

  const pill = <StagePill request={request} />;

  return (
    <Row
      icon="create-outline"
      title={title}
      subtitle={joinFacts(elsewhere, subtitle)}
      trailing={!isNarrow && pill}
      onPress={() => navigation.navigate('Signature', { id })}
    >
      {isNarrow && <Stack row>{pill}</Stack>}
    </Row>
  );
}
