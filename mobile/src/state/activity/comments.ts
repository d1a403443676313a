import { commentBody, withText } from '@glassine/core/activity/comments';
import {
  readPhotoThreads,
  replyToClient,
  resolveComment,
} from '@glassine/core/api/contracts/activity';
import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { wholeReply } from '@glassine/core/api/contracts/paging';
import { idFrom, type FormSeed } from '@glassine/core/crypto/formSeed';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { toast } from '../../components/feedback/toast';
import { useAccount } from '../accounts/useAccount';
import { useSavedRead } from '../workspaces/useSavedRead';
import { ACTIVITY_KEY } from './news';
import { useAnswer } from './useAnswer';

/** Undefined while there is none, and null for text that cannot be read. */
export function useCommentText(
  gallery: Gallery | undefined,
  row: { id: string; bodyEnc: string | null } | undefined,
): string | null | undefined {
  const { primitives } = useAccount();
  return useQuery({
    queryKey: ['commentText', row?.id, row?.bodyEnc],
    queryFn: gallery && row?.bodyEnc ? () => withText(primitives, gallery.key, row) : skipToken,
    staleTime: Infinity,
  }).data?.text;
}

export function useThreads(
  galleryId: string,
  photoId: string,
): UseQueryResult<EndpointOutput<typeof readPhotoThreads>> {
  const savedRead = useSavedRead();
  const params = { id: galleryId, photoId };
  return useQuery({
    queryKey: [...ACTIVITY_KEY, galleryId, 'threads', photoId],
    queryFn: (context) =>
      savedRead(context, {
        subjectId: galleryId,
        name: `threads-${photoId}`,
        read: ({ api }) =>
          wholeReply('comments', (query) => api.call(readPhotoThreads, { params, query })),
      }),
  });
}

export function useReply(
  gallery: Gallery,
  thread: { visitorId: string; photoId: string },
): (text: string, seed: FormSeed) => Promise<void> {
  const { primitives } = useAccount();
  const answer = useAnswer();
  return async (text, seed) => {
    const id = idFrom(seed, 'reply');
    const body = {
      ...thread,
      id,
      bodyEnc: await commentBody.seal(primitives, gallery.key, id, text),
    };
    await answer((api) => api.call(replyToClient, { params: { id: gallery.id }, body }));
  };
}

/** Shows the change at once, and goes back with a toast if it is refused. */
export function useResolved(
  galleryId: string,
  comment: { id: string; resolvedAt: number | null },
): [boolean, (resolved: boolean) => void] {
  const answer = useAnswer();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (resolved: boolean) =>
      answer((api) =>
        api.call(resolveComment, {
          params: { id: galleryId, commentId: comment.id },
          body: { resolved },
        }),
      ),
    onError: (error) => toast.error(error),
  });
  return [isPending ? variables : comment.resolvedAt !== null, mutate];
}
