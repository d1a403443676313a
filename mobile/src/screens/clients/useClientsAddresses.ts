import { addressesOf, type Client } from '@glassine/core/clients/client';
import { isForGuests } from '@glassine/core/rules/linkRights';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useEffect, useState } from 'react';
import { clientIndexOf } from '../../state/clients/useClientIndex';
import { useFileUnder } from '../../state/clients/useFileUnder';
import { isGallery, type Shareable } from '../../state/sharing/useShare';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import type { useLinkForm } from '../sharing/form/useLinkForm';

interface Sharing {
  open: OpenWorkspace;
  subject: Shareable;
  /** Whose page the link is being made from. */
  forClient?: Client;
}

/**
 * Fills in a new link with its client's addresses, unless it is for guests, and files a link that
 * was made from their page. Gives true while the addresses are still just as it left them.
 */
export function useClientsAddresses(
  { watch, getValues, setValue }: ReturnType<typeof useLinkForm>,
  { open, subject, forClient }: Sharing,
  madeLinkId: string | undefined,
): boolean {
  const hub = useWorkspaceHub();
  const [addresses] = useState(() => {
    const { clientOfItem } = clientIndexOf(hub);
    const things = isGallery(subject) ? [subject] : subject;
    const [owner, ...others] = new Set(things.map(({ id }) => clientOfItem(open.workspace.id, id)));
    const client = forClient ?? (others.length === 0 ? owner : undefined);
    return client ? addressesOf(client) : [];
  });

  const forGuests = isForGuests(watch('rights'));
  useEffect(() => {
    const [untouched, wanted] = forGuests ? [addresses, []] : [[], addresses];
    if (addresses.length > 0 && getValues('recipients').join() === untouched.join())
      setValue('recipients', wanted);
  }, [forGuests, addresses, getValues, setValue]);

  useFileUnder(open.workspace.id, forClient?.id, madeLinkId);
  return watch('recipients').join() === addresses.join();
}
