import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { mayHandOut, STANDARD_RIGHTS } from '@glassine/core/rules/linkRights';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { makeLink, type MadeLink, type NamedSettings } from '@glassine/core/sharing/makeLink';
import { targetOf } from '@glassine/core/sharing/targetItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useSubmit, type Submission } from '../../components/form/useSubmit';
import { useServices } from '../../services/useServices';
import { useRefreshRows } from '../workspaces/useRows';
import { isGallery, type Shareable } from './useShare';

export interface ReadyLink extends MadeLink {
  settings: NamedSettings;
  /** A browser may refuse the clipboard. */
  copied: boolean;
}

export function useCreateLink(
  open: OpenWorkspace,
  subject: Shareable,
  clientLinkId = '',
): Submission<NamedSettings, ReadyLink> {
  const refresh = useRefreshRows();
  const { copyText, haptic } = useServices();
  return useSubmit(async (settings: NamedSettings, seed) => {
    const making = isGallery(subject)
      ? publishWithLink(open, subject.id, settings, seed)
      : makeLink(open, targetOf(open.library, subject), settings, seed);
    const [copying] = await Promise.allSettled([copyText(making.then(({ url }) => url))]);
    const link = await making;
    const client = open.rows.get('links', clientLinkId);
    if (client && mayHandOut(client.rights, { ...STANDARD_RIGHTS, ...settings.rights }))
      await attachGuestLink(open, client.firstTargetId, client.id, link.linkId);
    haptic('success');
    void refresh();
    return { ...link, settings, copied: copying.status === 'fulfilled' };
  });
}
