import type { Client } from '@glassine/core/clients/client';
import { STANDARD_PRESETS, type Presets } from '@glassine/core/presets/presets';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ShareSheet } from '../../screens/sharing/ShareSheet';
import { presetsOrStandard } from '../presets/usePresets';
import { useAttempt } from '../useAttempt';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { ShareContext, isGallery, type Shareable } from './useShare';

interface Sharing {
  open: OpenWorkspace;
  subject: Shareable;
  presets: Presets;
  clientLinkId?: string;
  forClient?: Client;
}

export function SharingProvider({ children }: PropsWithChildren): ReactNode {
  const hub = useWorkspaceHub();
  const client = useQueryClient();
  const attempt = useAttempt();
  const [sharing, setSharing] = useState<Sharing>();
  // The last sheet may still be closing, and would take the new one with it.
  const [sheetNumber, setSheetNumber] = useState(0);

  const share = useCallback(
    (subject: Shareable, clientLinkId?: string, forClient?: Client) =>
      attempt(async () => {
        const [first] = isGallery(subject) ? [subject] : subject;
        const open = first && hub.open(first.workspaceId);
        if (!open) return;
        const presets = isGallery(subject)
          ? await presetsOrStandard(client, open)
          : STANDARD_PRESETS;
        setSharing({ open, subject, presets, clientLinkId, forClient });
        setSheetNumber((last) => last + 1);
      }),
    [attempt, client, hub],
  );

  return (
    <ShareContext value={share}>
      {children}
      {sharing && (
        <ShareSheet key={sheetNumber} {...sharing} onClosed={() => setSharing(undefined)} />
      )}
    </ShareContext>
  );
}
