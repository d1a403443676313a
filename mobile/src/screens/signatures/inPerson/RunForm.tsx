import { isPrompt } from '@glassine/core/accounts/keyStore';
import {
  inPersonForm,
  type DraftDocument,
  type FormContents,
  type RequestFormValues,
} from '@glassine/core/signatures/draft';
import { prepareRun } from '@glassine/core/signatures/inPerson/run';
import { isPrefilled } from '@glassine/core/signatures/prefill';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Group } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { toast } from '../../../components/feedback/toast';
import { FormTextField } from '../../../components/form/TextField';
import { useSubmit } from '../../../components/form/useSubmit';
import { Page } from '../../../components/screen/Page';
import { Stack } from '../../../components/Stack';
import { useUnsavedWork } from '../../../navigation/unsavedWork';
import { useOpenTab } from '../../../navigation/useAppNavigation';
import { useNetwork } from '../../../services/useNetwork';
import { useServices } from '../../../services/useServices';
import { useSessionState } from '../../../state/accounts/useSession';
import { useDraftPdf } from '../../../state/signatures/documents';
import { useRun, useSetRun } from '../../../state/signatures/inPerson';
import { useIsWide } from '../../../theme';
import { AttachRow } from '../attached/AttachRow';
import { LayoutBeside, LayoutStep, PlaceFieldsRow } from '../compose/LayoutParts';
import { PrefillFields } from '../compose/PrefillFields';
import { useLayoutEditor } from '../compose/useLayoutEditor';
import { useLetterer } from '../pdf/useLetterer';

/** What this device can and cannot promise. It stays by the button, so that it is not scrolled past. */
function Promises(): ReactNode {
  const { t } = useTranslation('inPerson', { keyPrefix: 'promises' });
  const { device, askToKeepKey } = useServices();
  const { guard } = useSessionState();
  const { data: mayErase } = useQuery({
    queryKey: ['storageRisk'],
    queryFn: async () => Boolean(await askToKeepKey?.()),
    // Firefox asks the person, and has promised nothing until they answer.
    placeholderData: askToKeepKey !== null,
  });
  if (device === 'phone' && isPrompt(guard))
    return (
      <Banner
        tone="muted"
        icon="lock-closed-outline"
        message={t(Platform.OS === 'ios' ? 'ios' : 'android')}
      />
    );
  const message = [t(device === 'phone' ? 'noUnlock' : 'browser'), mayErase && t('mayErase')]
    .filter(Boolean)
    .join(' ');
  return <Banner tone="warning" icon="warning-outline" message={message} />;
}

function useIsOnDevice(document: DraftDocument | undefined): boolean {
  const { frameCache } = useServices();
  const { online } = useNetwork();
  const { data: hasFrame = true } = useQuery({
    queryKey: ['pdfFrameKept', online],
    queryFn: () => online || (frameCache?.isFilled() ?? true),
  });
  return !useDraftPdf(document).error && hasFrame;
}

export function RunForm({
  workspaceId: startedIn,
  start,
}: {
  workspaceId: string;
  start: FormContents;
}): ReactNode {
  const { t } = useTranslation(['inPerson', 'signatures']);
  const isWide = useIsWide();
  const openTab = useOpenTab();
  const setRun = useSetRun();
  const [workspaceId] = useState(startedIn);
  const editor = useLayoutEditor(workspaceId, start, inPersonForm);
  const { form, document, fields } = editor;
  const [attachedTo, attach] = useState<string | null>(null);
  const { data: pdf } = useDraftPdf(document);
  const isOnDevice = useIsOnDevice(document);
  const { letter, workshop } = useLetterer();

  const starting = useSubmit(
    async (values: RequestFormValues, seed) => {
      if (!document || !pdf) return false;
      await setRun(
        await prepareRun(
          { ...values, document, fields, workspaceId, attachedTo, pdf },
          letter,
          seed,
        ),
      );
      return true;
    },
    { onError: toast.error },
  );
  const hasStarted = starting.data === true;
  useUnsavedWork(editor.isChanged && !hasStarted, { onBack: editor.leaveStep });
  // It waits beneath the run, so that a browser's Back has a step of ours to take and to undo.
  const hasEnded = !useRun().data && hasStarted;
  useEffect(() => {
    if (hasEnded) openTab('Home');
  }, [hasEnded, openTab]);

  if (editor.step) return <LayoutStep editor={editor} />;

  const submit = form.handleSubmit(
    (values) => isPrefilled(fields, values.prefill) && starting.submit(values),
  );
  const footer = (
    <Stack gap="sm">
      {isOnDevice ? (
        <Promises />
      ) : (
        <Banner tone="danger" icon="cloud-offline-outline" message={t('notOnDevice')} />
      )}
      <Button
        label={t('start')}
        disabled={!pdf || !isOnDevice}
        busy={starting.isPending}
        onPress={() => void submit()}
      />
    </Stack>
  );
  return (
    <Page title={t('title')} footer={!isWide && footer}>
      <LayoutBeside editor={editor}>
        <FormTextField control={form.control} name="title" label={t('signatures:form.name')} />
        <PrefillFields editor={editor} />
        <Group>
          <PlaceFieldsRow editor={editor} />
          <AttachRow workspaceId={workspaceId} value={attachedTo} onChange={attach} />
        </Group>
        {isWide && footer}
      </LayoutBeside>
      {workshop}
    </Page>
  );
}
