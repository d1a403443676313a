import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ShareSheet } from '../../screens/sharing/ShareSheet';
import { useAttempt } from '../useAttempt';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { ShareContext, isGallery, type Shareable } from './useShare';

export function SharingProvider({ children }: PropsWithChildren): ReactNode {
  const hub = useWorkspaceHub();
  const attempt = useAttempt();
  const [sharing, setSharing] = useState<{
    open: OpenWorkspace;
    subject: Shareable;
    clientLinkId?: string;
  }>();

  const share = useCallback(
    (subject: Shareable, clientLinkId?: string) =>
      attempt(() => {
        const [first] = isGallery(subject) ? [subject] : subject;
        const open = first && hub.open(first.workspaceId);
        if (open) setSharing({ open, subject, clientLinkId });
      }),
    [attempt, hub],
  );

  return (
    <ShareContext value={share}>
      {children}
      {sharing && <ShareSheet {...sharing} onClosed={() => setSharing(undefined)} />}
    </ShareContext>
  );
}
