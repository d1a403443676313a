import type { SignatureRequest } from '@glassine/core/signatures/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { useDockTop } from '../../../components/dock/dockSpace';
import { Screen } from '../../../components/screen/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { useLatestPdf } from '../../../state/signatures/documents';
import { useLayout } from '../../../state/signatures/templates';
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
  const insets = { top: 0, bottom: useDockTop() };
  const { markOf } = useFieldMarks(request.emails);
  // Until there is a signed PDF, the original shows where everyone was asked to sign.
  const marks = useLayout(request.signedFileId ? undefined : request).data?.fields.map(markOf);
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
    >
      <PdfStage query={pdf}>
        <PdfView
          bytes={pdf.data}
          label={request.title}
          view={{ mode: 'pages', label: request.title, insets, marks }}
        />
      </PdfStage>
    </Screen>
  );
}

export function SignaturePdfScreen({
  route,
}: ScreenProps<SignaturesParams['SignaturePdf']>): ReactNode {
  return <WithRequest id={route.params.id} screen={RequestPdf} />;
}
