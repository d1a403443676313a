import type { LinkSettings } from '@glassine/core/api/contracts/sharing';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { makeLink, type MadeLink } from '@glassine/core/sharing/makeLink';
import { targetOf } from '@glassine/core/sharing/targetItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useSubmit, type Submission } from '../../components/form/useSubmit';
import { useServices } from '../../services/useServices';
import { useRefreshRows } from '../workspaces/useRows';
import { isGallery, type Shareable } from './useShare';

export interface ReadyLink extends MadeLink {
  settings: LinkSettings;
  /** A browser may refuse the clipboard. */
  copied: boolean;
}

export function useCreateLink(
  open: OpenWorkspace,
  subject: Shareable,
): Submission<LinkSettings, ReadyLink> {
  const refresh = useRefreshRows();
  const { copyText, haptic } = useServices();
  return useSubmit(async (settings: LinkSettings, seed) => {
    const making = isGallery(subject)
      ? publishWithLink(open, subject.id, settings, seed)
      : makeLink(open, targetOf(open.library, subject), settings, seed);
    const [copying] = await Promise.allSettled([copyText(making.then(({ url }) => url))]);
    const link = await making;
    haptic('success');
    void refresh();
    return { ...link, settings, copied: copying.status === 'fulfilled' };
  });
}
