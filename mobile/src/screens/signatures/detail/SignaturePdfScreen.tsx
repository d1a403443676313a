import { placeAnswers } from '@glassine/core/signatures/formats/placedAnswers';
import { replacingFields } from '@glassine/core/signatures/formats/terms';
import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { awaitsCountersignature } from '@glassine/core/signatures/timeline';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { useDockTop } from '../../../components/dock/dockSpace';
import { Screen } from '../../../components/screen/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { useLatestPdf } from '../../../state/signatures/documents';
import { useAccount } from '../../../state/accounts/useAccount';
import { useAnswersSoFar } from '../../../state/signatures/checks';
import { CountersignSheet } from '../countersign/CountersignSheet';
import { PdfStage } from '../pdf/PdfStage';
import { PdfView } from '../pdf/PdfView';
import { useFieldMarks } from '../pdf/useFieldMarks';
import type { SignaturesParams } from '../routes';
import { useRequestActions } from './useRequestActions';
import { WithRequest } from './WithRequest';

function RequestPdf({ request }: { request: SignatureRequest }): ReactNode {
  const { t } = useTranslation('signatures');
  const pdf = useLatestPdf(request);
  const { save } = useRequestActions(request);
  const [isCountersigning, setCountersigning] = useState(false);
  const mayCountersign = awaitsCountersignature(request, useAccount().userId, Date.now());
  const dockTop = useDockTop();
  const insets = { top: 0, bottom: mayCountersign ? 0 : dockTop };
  const { markOf } = useFieldMarks(request.emails, request.roles);

  // Until there is a signed PDF, the original shows the answers so far, and where the rest will go.
  const soFar = useAnswersSoFar(request);
  const { terms, signed = [] } = (request.signedFileId === null && soFar.data) || {};
  const answers = terms && placeAnswers(terms, signed);
  const marks = terms?.fields
    .filter((field) => !answers?.some((each) => each.field === field))
    .map(markOf);
  const replacing = terms && replacingFields(terms);
  return (
    <Screen
      title={request.title}
      actions={
        <IconButton
          variant="glass"
          icon="download-outline"
          label={t('detail.save')}
          onPress={save}
        />
      }
      footer={
        mayCountersign && (
          <Button
            label={t('countersign.title')}
            disabled={!soFar.data || !pdf.data}
            onPress={() => setCountersigning(true)}
          />
        )
      }
    >
      <PdfStage query={soFar.error ? soFar : pdf}>
        <PdfView
          bytes={pdf.data}
          label={request.title}
          view={{ mode: 'pages', label: request.title, insets, marks, answers, replacing }}
        />
      </PdfStage>
      <CountersignSheet
        request={request}
        visible={isCountersigning}
        onClose={() => setCountersigning(false)}
      />
    </Screen>
  );
}

export function SignaturePdfScreen({
  route,
}: ScreenProps<SignaturesParams['SignaturePdf']>): ReactNode {
  return <WithRequest id={route.params.id} screen={RequestPdf} />;
}
