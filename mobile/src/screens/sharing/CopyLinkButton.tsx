import { isAtLeast } from '@glassine/core/rules/roles';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { toast } from '../../components/feedback/toast';
import { useServices } from '../../services/useServices';
import { useLinkCommands } from '../../state/sharing/useLinkCommands';

interface Props {
  open: OpenWorkspace;
  linkId: string;
  targetId: string;
  title: string;
  disabled: boolean;
}

export function CopyLinkButton({ open, linkId, targetId, title, disabled }: Props): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'handOver' });
  const { copyText } = useServices();
  const { getUrl } = useLinkCommands(open, linkId, targetId);
  if (!isAtLeast(open.workspace.role, 'editor')) return null;

  const copy = (): unknown =>
    copyText(getUrl()).then(() => toast.success(t('copied')), toast.error);
  return (
    <IconButton
      icon="copy-outline"
      color="muted"
      label={t('copyTo', { title })}
      disabled={disabled}
      onPress={copy}
    />
  );
}
