import { addressesOf, type Client } from '@glassine/core/clients/client';
import { isForGuests } from '@glassine/core/rules/linkRights';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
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

interface FilledIn {
  /** True while the addresses are just as they began. */
  isUntouched: boolean;
  /** Says where they came from, for as long as they are there. */
  hint: string | undefined;
}

/**
 * Addresses shut everyone else out, so they are filled in only where the client was chosen first: on
 * a link made from their page, which is also filed there, and when a draft of theirs is published.
 * Guests' links get none.
 */
export function useClientsAddresses(
  { watch, getValues, setValue }: ReturnType<typeof useLinkForm>,
  { open, subject, forClient }: Sharing,
  madeLinkId: string | undefined,
): FilledIn {
  const { t } = useTranslation('clients');
  const hub = useWorkspaceHub();
  const [{ name, addresses }] = useState(() => {
    const isDraft = isGallery(subject) && subject.publishedAt === null && !subject.isPaused;
    const client = forClient ?? (isDraft ? clientIndexOf(hub).clientOf(subject.id) : undefined);
    return { name: client?.name ?? '', addresses: client ? addressesOf(client) : [] };
  });

  const forGuests = isForGuests(watch('rights'));
  useEffect(() => {
    const [untouched, wanted] = forGuests ? [addresses, []] : [[], addresses];
    if (addresses.length > 0 && getValues('recipients').join() === untouched.join())
      setValue('recipients', wanted);
  }, [forGuests, addresses, getValues, setValue]);

  useFileUnder(open.workspace.id, forClient?.id, madeLinkId);
  const isUntouched = watch('recipients').join() === addresses.join();
  const isFilled = isUntouched && addresses.length > 0;
  return { isUntouched, hint: isFilled ? t('filledIn', { name }) : undefined };
}
