import type { SignatureRequest } from '@glassine/core/signatures/requests';
import {
  awaitsCountersignature,
  lacksLink,
  shownStageAt,
  signedCount,
  stageAt,
} from '@glassine/core/signatures/timeline';
import { daysLeft, isPending, standingAt } from '@glassine/core/rules/signatureStatus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { MenuButton } from '../../../components/controls/Menu';
import { Page } from '../../../components/screen/Page';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinFacts } from '../../../locales/format';
import type { ScreenProps } from '../../../navigation/types';
import { useAccount } from '../../../state/accounts/useAccount';
import { useReadActivity } from '../../../state/activity/useReadActivity';
import { useSignedName } from '../../../state/signatures/checks';
import { useLatestPdf } from '../../../state/signatures/documents';
import { radius, useIsWide } from '../../../theme';
import { LanguageRow } from '../../sharing/LanguageRow';
import { AttachRow } from '../attached/AttachRow';
import { BesideDocument, WIDE_COVER_HEIGHT } from '../BesideDocument';
import { CountersignSheet } from '../countersign/CountersignSheet';
import { PdfCover } from '../pdf/PdfCover';
import type { SignaturesParams } from '../routes';
import { StagePill } from '../StagePill';
import { whoSigns } from '../whoSigns';
import { CheckResult } from './CheckResult';
import { SignerCard } from './SignerCard';
import { useRequestActions } from './useRequestActions';
import { WithRequest } from './WithRequest';

const COVER_HEIGHT = 254;

/** The first page, with how the request stands under it. */
function Standing({ request, onRead }: { request: SignatureRequest; onRead(): void }): ReactNode {
  const { t } = useTranslation('signatures');
  const height = useIsWide() ? WIDE_COVER_HEIGHT : COVER_HEIGHT;
  const pdf = useLatestPdf(request);
  const name = useSignedName(request, 0);
  const now = Date.now();
  const all = request.signers.length;
  const isCounted = shownStageAt(request, now) === 'underWay';
  const progress =
    all === 1 ? name : !isCounted && t('list.signedOf', { signed: signedCount(request), all });
  const facts = joinFacts(
    request.inPerson ? whoSigns(request) : progress,
    all === 1 && request.emails[0],
    isPending(standingAt(request, now)) &&
      t('daysLeft', { count: daysLeft(request.expiresAt, now) }),
  );
  return (
    <>
      <Touchable aria-label={t('detail.read')} onPress={onRead} style={styles.cover}>
        <PdfCover bytes={pdf.data} label={request.title} height={height} />
      </Touchable>
      <Stack center gap="sm" role="status">
        <StagePill request={request} />
        <Text variant="detail" color="faint" align="center">
          {facts}
        </Text>
      </Stack>
    </>
  );
}

function RequestDetail({ request }: { request: SignatureRequest }): ReactNode {
  const { t } = useTranslation(['signatures', 'common']);
  const { userId } = useAccount();
  const isWide = useIsWide();
  const actions = useRequestActions(request);
  const [isCountersigning, setCountersigning] = useState(false);

  const now = Date.now();
  const stage = stageAt(request, now);
  const isOpen = isPending(standingAt(request, now));
  const isAlone = request.signers.length === 1;
  const linked = request.signers.find(({ linkId }) => linkId !== null);

  function footer(): ReactNode {
    if (awaitsCountersignature(request, userId, now)) {
      const variant = request.signers.some(lacksLink) ? 'secondary' : 'primary';
      if (request.signers.some(({ status }) => status === 'signed'))
        return (
          <Button variant={variant} label={t('countersign.readFirst')} onPress={actions.read} />
        );
      return (
        <Button
          variant={variant}
          label={t('countersign.title')}
          onPress={() => setCountersigning(true)}
        />
      );
    }
    if (isOpen || stage === 'checking') return null;
    if (stage !== 'signed' && stage !== 'partlySigned')
      return <Button label={t('detail.sendAgain')} onPress={actions.sendAgain} />;
    return (
      <Stack gap="xxs">
        <Button label={t('detail.open')} onPress={actions.read} />
        <Button variant="plain" label={t('detail.save')} onPress={actions.save} />
      </Stack>
    );
  }

  return (
    <Page
      title={request.title}
      actions={<MenuButton variant="glass" label={t('common:more')} items={actions.menu} />}
      footer={!isWide && footer()}
      onRefresh={actions.refresh}
    >
      <BesideDocument document={<Standing request={request} onRead={actions.read} />}>
        {!isAlone && <CheckResult request={request} />}
        {request.signers.map((signer) => (
          <SignerCard key={signer.seat} request={request} signer={signer} named={!isAlone} />
        ))}
        {isAlone && <CheckResult request={request} />}
        <Group>
          <AttachRow
            workspaceId={request.workspaceId}
            value={request.attachedTo}
            onChange={actions.attach}
          />
          {isOpen && linked && (
            <LanguageRow value={linked.language} onChange={actions.setLanguage} />
          )}
        </Group>
        {isWide && footer()}
      </BesideDocument>
      <CountersignSheet
        request={request}
        visible={isCountersigning}
        onClose={() => setCountersigning(false)}
      />
    </Page>
  );
}

export function SignatureScreen({ route }: ScreenProps<SignaturesParams['Signature']>): ReactNode {
  useReadActivity(route.params.id);
  return <WithRequest id={route.params.id} screen={RequestDetail} />;
}

const styles = StyleSheet.create({
  cover: { borderRadius: radius.tile },
});
