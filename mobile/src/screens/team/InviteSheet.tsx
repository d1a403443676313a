import { email as emailRule } from '@glassine/core/api/contracts/fields';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { teamAccess, withRole, type TeamAccess } from '@glassine/core/team/team';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { errorMessage } from '../../components/feedback/errorMessage';
import { toast } from '../../components/feedback/toast';
import { FormTextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Sheet } from '../../components/sheet/Sheet';
import { i18n } from '../../locales/i18n';
import { useAccount } from '../../state/accounts/useAccount';
import { teamKey, useOwnWorkspaces } from '../../state/team/useTeam';
import { emailInput } from '../accounts/emailInput';
import { NameBanner } from '../accounts/NameBanner';
import { useNewWorkspace } from '../workspaces/useNewWorkspace';
import { AccessField } from './AccessField';

const invitation = z.object({
  email: emailRule,
  access: teamAccess.refine((access) => Object.keys(access).length > 0, {
    error: () => i18n.t('team:invite.chooseOne'),
  }),
});

export function InviteSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('team');
  const account = useAccount();
  const queryClient = useQueryClient();
  const workspaces = useOwnWorkspaces();
  const [only] = workspaces.length === 1 ? workspaces : [];
  const access: TeamAccess = only ? { [only.id]: 'editor' } : {};
  const { control, handleSubmit, formState, reset, setError } = useForm({
    resolver: zodResolver(invitation),
    values: { email: '', access },
    resetOptions: { keepDirtyValues: true },
  });
  const { field, fieldState } = useController({ control, name: 'access' });
  const newWorkspace = useNewWorkspace((id) => field.onChange({ [id]: 'editor' }));

  const sending = useSubmit(
    async (values: z.output<typeof invitation>, seed) => {
      await inviteTeammate(account, values.email, values.access, seed);
      await queryClient.invalidateQueries({ queryKey: teamKey });
      toast.success(t('invite.sent', { email: values.email }));
      onClose();
    },
    { onError: (error) => setError('email', { message: errorMessage(error) }) },
  );
  const submit = handleSubmit(sending.submit);

  function clear(): void {
    reset(undefined, { keepDirtyValues: false });
    sending.reset();
  }

  return (
    <Sheet
      visible={visible}
      title={t('invite.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      onClosed={clear}
      footer={<Button label={t('invite.send')} busy={sending.isPending} onPress={submit} />}
    >
      <NameBanner />
      <FormTextField
        {...emailInput}
        control={control}
        name="email"
        label={t('invite.email')}
        hint={t('invite.emailHint')}
        placeholder={t('invite.placeholder')}
        autoComplete="off"
        onSubmitEditing={() => void submit()}
      />
      <AccessField
        workspaces={workspaces}
        access={field.value}
        error={fieldState.error?.message}
        onChange={({ id }, role) => field.onChange(withRole(field.value, id, role))}
      />
      {only && <Banner message={t('invite.seesAll')} action={newWorkspace} />}
    </Sheet>
  );
}
