import { ignoreFailure } from '@glassine/core/pacing';
import { createRequest } from '@glassine/core/requests/fileRequest';
import { OWN_FOLDER, requestDraft, type RequestDraft } from '@glassine/core/requests/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/content/IconTile';
import { Button } from '../../components/controls/Button';
import { NoConnectionBanner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { FormTextField } from '../../components/form/TextField';
import { Sheet } from '../../components/sheet/Sheet';
import { useServices } from '../../services/useServices';
import { useRequestChange } from '../../state/requests/queries';
import { useOpenWorkspace } from '../../state/workspaces/useWorkspace';
import { NameBanner } from '../accounts/NameBanner';
import { ExpiryField } from '../sharing/ExpiryField';
import { DestinationField } from './DestinationField';

const BLANK: RequestDraft = { title: '', folderId: OWN_FOLDER, expiresAt: null };

interface Props {
  visible: boolean;
  onClose(): void;
  onCreated(id: string): void;
}

export function NewRequestSheet({ visible, onClose, onCreated }: Props): ReactNode {
  const { t } = useTranslation('requests');
  const { copyText } = useServices();
  const open = useOpenWorkspace();
  const form = useForm({ resolver: zodResolver(requestDraft), defaultValues: BLANK });
  const creating = useRequestChange((draft: RequestDraft) => createRequest(open, draft));

  function finish({ id }: { id: string }): void {
    onClose();
    onCreated(id);
  }

  const submit = form.handleSubmit((draft) => {
    if (creating.isPending) return;
    const url = creating.mutateAsync(draft, { onSuccess: finish }).then((made) => made.url);
    // A failure to create it has its own toast, and the next screen has a button to copy it.
    copyText(url).then(() => toast.success(t('form.copied')), ignoreFailure);
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onClosed={() => form.reset()}
      dirty={form.formState.isDirty}
      title={t('create')}
      subtitle={t('form.subtitle')}
      leading={<IconTile icon="download-outline" />}
      footer={
        <Button
          label={t('form.submit')}
          icon="link-outline"
          busy={creating.isPending}
          onPress={submit}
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
    </Sheet>
  );
}
