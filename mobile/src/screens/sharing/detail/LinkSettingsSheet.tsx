import type { NamedLink } from '@glassine/core/sharing/linkStatus';
import type { NamedSettings } from '@glassine/core/sharing/makeLink';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { errorMessage } from '../../../components/feedback/errorMessage';
import { toast } from '../../../components/feedback/toast';
import { FieldNote } from '../../../components/form/Field';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import type { LinkTarget } from '../../../state/sharing/useLinkTarget';
import { LinkFields } from '../form/LinkFields';
import { NameField } from '../form/RightsFields';
import { changedSettings, useLinkForm, type LinkFormValues } from '../form/useLinkForm';
import { TargetPicture } from '../TargetPicture';

interface Props {
  open: OpenWorkspace;
  link: NamedLink;
  target: LinkTarget;
  onSave(settings: Partial<NamedSettings>): Promise<unknown>;
  onClosed(): void;
}

export function LinkSettingsSheet({ open, link, target, onSave, onClosed }: Props): ReactNode {
  const { t } = useTranslation(['sharing', 'common']);
  const closing = useClosing(onClosed);
  const [before] = useState(link);
  const { control, formState, handleSubmit, setError } = useLinkForm(before);

  async function save(values: LinkFormValues): Promise<void> {
    const changes = changedSettings(before, values);
    if (Object.keys(changes).length === 0) return closing.onClose();
    try {
      await onSave(changes);
      closing.onClose();
      toast.success(t('link.changed'));
    } catch (error) {
      setError('root', { message: errorMessage(error) });
    }
  }

  return (
    <Sheet
      {...closing}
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
    >
      {!target.gallery && <NameField control={control} />}
      <LinkFields control={control} open={open} gallery={target.gallery} />
    </Sheet>
  );
}
