import {
  attachSignatureRequest,
  cancelSignatureRequest,
  deleteSignatureRequest,
  setSignatureLanguage,
} from '@glassine/core/api/contracts/signatures';
import type { Bytes } from '@glassine/core/bytes';
import { bytesDownload } from '@glassine/core/downloads/download';
import { templateName } from '@glassine/core/signatures/draft';
import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { layoutOf, saveTemplate } from '@glassine/core/signatures/templates';
import { PDF_TYPE, signedName } from '@glassine/core/signatures/formats/document';
import type { Language } from '@glassine/core/rules/languages';
import { isPending, standingAt } from '@glassine/core/rules/signatureStatus';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import type { IconName } from '../../../components/Icon';
import { confirm, prompt } from '../../../components/sheet/ask';
import { useAppNavigation, useOpenTab } from '../../../navigation/useAppNavigation';
import type { MenuItem } from '../../../services/types/views';
import { useAccount } from '../../../state/accounts/useAccount';
import { useSaveDownload } from '../../../state/downloads/useSaveDownload';
import { latestPdfQuery } from '../../../state/signatures/documents';
import { useWorkspaceOf } from '../../../state/signatures/requests';
import { useUploads } from '../../../state/uploads/useUploads';
import { useAttempt } from '../../../state/useAttempt';
import { useRefreshRows } from '../../../state/workspaces/useRows';
import { useWorkspaces } from '../../../state/workspaces/useWorkspace';

interface RequestActions {
  read(): void;
  save(): void;
  sendAgain(): void;
  attach(attachedTo: string | null): void;
  setLanguage(language: Language | null): void;
  refresh(): Promise<void>;
  menu: MenuItem[];
}

export function useRequestActions(request: SignatureRequest): RequestActions {
  const { t } = useTranslation('signatures');
  const account = useAccount();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const attempt = useAttempt();
  const refresh = useRefreshRows();
  const workspaceOf = useWorkspaceOf();
  const saveDownload = useSaveDownload();
  const { upload } = useUploads();

  const { id, workspaceId, signedFileId } = request;
  const standing = standingAt(request, Date.now());
  const isOwner = useWorkspaces().some((each) => each.id === workspaceId && each.role === 'owner');
  const mayDelete = !isPending(standing) && (isOwner || standing !== 'signed');

  const name = signedFileId ? signedName(request.title) : request.document.name;
  const readPdf = (): Promise<Bytes> => queryClient.fetchQuery(latestPdfQuery(account, request));
  const save = (): void =>
    saveDownload(readPdf().then((bytes) => [bytesDownload({ name, mimeType: PDF_TYPE }, bytes)]));

  const sendAgain = (): void => navigation.navigate('NewSignature', { requestId: id });

  const agrees = (to: 'cancel' | 'remove'): Promise<boolean> =>
    confirm({
      title: t(`detail.${to}Title`),
      message: t(`detail.${to}Message`),
      confirmLabel: t(`detail.${to}`),
      cancelLabel: t('detail.keep'),
      destructive: true,
    });

  async function addToLibrary(): Promise<void> {
    const question = { title: t('detail.addTitle'), message: t('detail.addMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('detail.addToLibrary') }))) return;
    await upload({ workspaceId, folderId: null }, [
      sourceFromBytes(name, PDF_TYPE, await readPdf()),
    ]);
  }

  async function keepAsTemplate(): Promise<void> {
    const layout = await layoutOf(account, request);
    const kept = await prompt({
      title: t('templates.keep'),
      message: t('templates.nameHint'),
      label: t('templates.name'),
      input: { placeholder: t('templates.nameExample') },
      schema: templateName,
      confirmLabel: t('templates.save'),
      onSubmit: (typed, seed) => saveTemplate(account, workspaceOf(request), layout, typed, seed),
    });
    if (kept === null) return;
    toast.success(t('templates.kept'));
    await refresh();
  }

  async function cancel(): Promise<void> {
    if (await agrees('cancel'))
      await account.api.call(cancelSignatureRequest, { params: { id } }).finally(refresh);
  }

  async function remove(): Promise<void> {
    if (!(await agrees('remove'))) return;
    await account.api.call(deleteSignatureRequest, { params: { id } });
    openTab('Clients', { segment: 'signatures' });
    await refresh();
  }

  const item = (
    label: string,
    icon: IconName,
    action: () => unknown,
    destructive = false,
  ): MenuItem => ({ label, icon, destructive, onSelect: () => attempt(action) });
  const menu = [
    item(t(signedFileId ? 'detail.save' : 'detail.saveOriginal'), 'download-outline', save),
    signedFileId !== null && item(t('detail.addToLibrary'), 'folder-outline', addToLibrary),
    // The way on from signatures that can never be checked.
    standing === 'signed' &&
      signedFileId === null &&
      item(t('detail.sendAgain'), 'paper-plane-outline', sendAgain),
    item(t('templates.keep'), 'copy-outline', keepAsTemplate),
    isPending(standing) && item(t('detail.cancel'), 'close-circle-outline', cancel, true),
    mayDelete && item(t('detail.remove'), 'trash-outline', remove, true),
  ].filter((entry) => entry !== false);

  return {
    read: () => navigation.navigate('SignaturePdf', { id }),
    attach: (attachedTo) =>
      attempt(() =>
        account.api
          .call(attachSignatureRequest, { params: { id }, body: { attachedTo } })
          .finally(refresh),
      ),
    setLanguage: (language) =>
      attempt(() =>
        account.api
          .call(setSignatureLanguage, { params: { id }, body: { language } })
          .finally(refresh),
      ),
    sendAgain,
    save,
    refresh,
    menu,
  };
}
