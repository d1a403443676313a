import type { LinkSettings } from '@glassine/core/api/contracts/sharing';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { makeLink, type MadeLink } from '@glassine/core/sharing/makeLink';
import { targetOf } from '@glassine/core/sharing/targetItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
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
): UseMutationResult<ReadyLink, Error, LinkSettings> {
  const refresh = useRefreshRows();
  const { copyText, haptic } = useServices();
  return useMutation({
    async mutationFn(settings) {
      const making = isGallery(subject)
        ? publishWithLink(open, subject.id, settings)
        : makeLink(open, targetOf(open.library, subject), settings);
      const [copying] = await Promise.allSettled([copyText(making.then(({ url }) => url))]);
      return { ...(await making), settings, copied: copying.status === 'fulfilled' };
    },
    onSuccess() {
      haptic('success');
      void refresh();
    },
  });
}
