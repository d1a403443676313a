import type { Link, LinkSettings } from '@glassine/core/api/contracts/sharing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { errorMessage } from '../../../components/feedback/errorMessage';
import { toast } from '../../../components/feedback/toast';
import { FieldNote } from '../../../components/form/Field';
import { Sheet } from '../../../components/sheet/Sheet';
import type { LinkTarget } from '../../../state/sharing/useLinkTarget';
import { LinkFields } from '../form/LinkFields';
import { useLinkForm, type LinkFormValues } from '../form/useLinkForm';
import { TargetPicture } from '../TargetPicture';

interface Props {
  link: Link;
  target: LinkTarget;
  onSave(settings: Partial<LinkSettings>): Promise<unknown>;
  onClosed(): void;
}

export function LinkSettingsSheet({ link, target, onSave, onClosed }: Props): ReactNode {
  const { t } = useTranslation(['sharing', 'common']);
  const [visible, setVisible] = useState(true);
  const { control, formState, handleSubmit, setError } = useLinkForm(link);

  async function save({ hasPasscode, passcode, ...settings }: LinkFormValues): Promise<void> {
    try {
      await onSave({ ...settings, passcode: hasPasscode ? (passcode ?? undefined) : null });
      setVisible(false);
      toast.success(t('link.changed'));
    } catch (error) {
      setError('root', { message: errorMessage(error) });
    }
  }

  return (
    <Sheet
      visible={visible}
      title={t('link.changeTitle')}
      subtitle={target.title}
      leading={<TargetPicture item={target.item} />}
      dirty={formState.isDirty}
      footer={
        <>
          <FieldNote error={formState.errors.root?.message} />
          <Button
            label={t('common:save')}
            busy={formState.isSubmitting}
            onPress={handleSubmit(save)}
          />
        </>
      }
      onClose={() => setVisible(false)}
      onClosed={onClosed}
    >
      <LinkFields control={control} />
    </Sheet>
  );
}
