import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { newSeed } from '@glassine/core/crypto/formSeed';
import { editLink } from '@glassine/core/sharing/editLink';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import type { MadeLink, NamedSettings } from '@glassine/core/sharing/makeLink';
import { renewLink } from '@glassine/core/sharing/replaceLinks';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useRefreshRows } from '../workspaces/useRows';

export interface LinkCommands {
  getUrl(): Promise<string>;
  change(settings: Partial<NamedSettings>): Promise<unknown>;
  attach(guestLinkId: string | null): Promise<unknown>;
  revoke(keepsGuestLink?: boolean): Promise<unknown>;
  replace(keepsGuestLink?: boolean): Promise<MadeLink>;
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
    change: (settings) => editLink(open, id, targetId, settings).then(refresh),
    attach: (guestLinkId) => attachGuestLink(open, targetId, id, guestLinkId).then(refresh),
    async revoke(keepsGuestLink) {
      if (keepsGuestLink) await attachGuestLink(open, targetId, id, null);
      await account.api.call(revokeLink, { params: { id } }).then(refresh);
    },
    replace: (keepsGuestLink) =>
      renewLink(open, id, targetId, seed, { keepsGuestLink }).finally(refresh),
  };
}
