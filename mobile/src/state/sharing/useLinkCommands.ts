import { changeLink, revokeLink, type LinkSettings } from '@glassine/core/api/contracts/sharing';
import { newSeed } from '@glassine/core/crypto/formSeed';
import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import type { MadeLink } from '@glassine/core/sharing/makeLink';
import { renewLink } from '@glassine/core/sharing/replaceLinks';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useRefreshRows } from '../workspaces/useRows';

export interface LinkCommands {
  getUrl(): Promise<string>;
  change(settings: Partial<LinkSettings>): Promise<unknown>;
  revoke(): Promise<unknown>;
  replace(): Promise<MadeLink>;
}

export function useLinkCommands(open: OpenWorkspace, id: string, targetId: string): LinkCommands {
  const queryClient = useQueryClient();
  const { account } = open;
  const refresh = useRefreshRows();
  const [seed] = useState(() => newSeed(account.primitives));
  return {
    getUrl: () =>
      queryClient.fetchQuery({
        queryKey: ['linkUrl', id, targetId],
        queryFn: () => fetchLinkUrl(account, open.workspace, id, targetId),
        staleTime: Infinity,
      }),
    change: (body) => account.api.call(changeLink, { params: { id }, body }).then(refresh),
    revoke: () => account.api.call(revokeLink, { params: { id } }).then(refresh),
    replace: () => renewLink(open, id, targetId, seed).finally(refresh),
  };
}
