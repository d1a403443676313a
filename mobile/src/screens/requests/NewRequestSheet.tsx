import { folderIdFrom } from '@glassine/core/library/createFolder';
import { ignoreFailure } from '@glassine/core/pacing';
import { createRequest } from '@glassine/core/requests/fileRequest';
import { OWN_FOLDER, requestDraft, type RequestDraft } from '@glassine/core/requests/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { IconTile } from '../../components/content/IconTile';
import { Button } from '../../components/controls/Button';
import { NoConnectionBanner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { FormTextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Sheet } from '../../components/sheet/Sheet';
import { useServices } from '../../services/useServices';
import { useRefreshRows } from '../../state/workspaces/useRows';
import { useOpenWorkspace } from '../../state/workspaces/useWorkspace';
import { NameBanner } from '../accounts/NameBanner';
import { ExpiryField } from '../sharing/ExpiryField';
import { LanguageRow } from '../sharing/LanguageRow';
import { DestinationField } from './DestinationField';

const BLANK: RequestDraft = {
  title: '',
  instructions: '',
  folderId: OWN_FOLDER,
  expiresAt: null,
  language: null,
};

interface Props {
  visible: boolean;
  onClose(): void;
  /** With the folder that was made for it, if one was. */
  onCreated(id: string, ownFolderIds: string[]): void;
}

export function NewRequestSheet({ visible, onClose, onCreated }: Props): ReactNode {
  const { t } = useTranslation('requests');
  const { copyText } = useServices();
  const open = useOpenWorkspace();
  const form = useForm({ resolver: zodResolver(requestDraft), defaultValues: BLANK });
  const refresh = useRefreshRows();
  const creating = useSubmit(
    async (draft: RequestDraft, seed) => {
      const making = createRequest(open, draft, seed);
      // A failure to create it has its own toast, and the next screen has a button to copy it.
      copyText(making.then(({ url }) => url)).then(
        () => toast.success(t('form.copied')),
        ignoreFailure,
      );
      const { id } = await making;
      void refresh();
      onClose();
      onCreated(id, draft.folderId === OWN_FOLDER ? [folderIdFrom(seed)] : []);
    },
    { onError: toast.error },
  );

  function clear(): void {
    form.reset();
    creating.reset();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={clear}
      dirty={form.formState.isDirty}
      title={t('create')}
      subtitle={t('form.subtitle')}
      leading={<IconTile icon="download-outline" />}
      footer={
        <Button
          label={t('form.submit')}
          icon="link-outline"
          busy={creating.isPending}
          onPress={form.handleSubmit(creating.submit)}
        />
      }
    >
      <NoConnectionBanner />
      <NameBanner />
      <FormTextField
        control={form.control}
        name="title"
        label={t('form.title')}
        hint={t('form.titleHint')}
        placeholder={t('form.titlePlaceholder')}
        returnKeyType="done"
      />
      <FormTextField
        multiline
        control={form.control}
        name="instructions"
        label={t('form.instructions')}
        hint={t('form.instructionsHint')}
        placeholder={t('form.instructionsPlaceholder')}
      />
      <Controller
        control={form.control}
        name="folderId"
        render={({ field }) => (
          <DestinationField
            title={form.watch('title')}
            folderId={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="expiresAt"
        render={({ field }) => (
          <ExpiryField label={t('form.expiry')} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={form.control}
        name="language"
        render={({ field }) => (
          <Group>
            <LanguageRow value={field.value} onChange={field.onChange} />
          </Group>
        )}
      />
    </Sheet>
  );
}
