import type { SignatureRequest } from '@glassine/core/signatures/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { useDockTop } from '../../../components/dock/dockSpace';
import { Screen } from '../../../components/screen/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { useLatestPdf } from '../../../state/signatures/documents';
import { PdfPages } from '../pdf/PdfPages';
import { PdfStage } from '../pdf/PdfStage';
import type { SignaturesParams } from '../routes';
import { useRequestActions } from './useRequestActions';
import { WithRequest } from './WithRequest';

function RequestPdf({ request }: { request: SignatureRequest }): ReactNode {
  const { t } = useTranslation('signatures');
  const pdf = useLatestPdf(request);
  const { save } = useRequestActions(request);
  const bottom = useDockTop();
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
        <PdfPages bytes={pdf.data} label={request.title} insets={{ top: 0, bottom }} />
      </PdfStage>
    </Screen>
  );
}

export function SignaturePdfScreen({
  route,
}: ScreenProps<SignaturesParams['SignaturePdf']>): ReactNode {
  return <WithRequest id={route.params.id} screen={RequestPdf} />;
}
