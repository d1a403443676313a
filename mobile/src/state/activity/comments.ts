import type { Account } from '@glassine/core/accounts/account';
import { bodyOf, commentBody, withText, type WithText } from '@glassine/core/activity/comments';
import { savedTallies, savedThreads } from '@glassine/core/activity/savedComments';
import {
  type readPhotoThreads,
  replyToClient,
  resolveComment,
  type ThreadComment,
} from '@glassine/core/api/contracts/activity';
import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { isTemporary } from '@glassine/core/api/errors';
import { idFrom, type FormSeed } from '@glassine/core/crypto/formSeed';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { ignoreFailure } from '@glassine/core/pacing';
import type { Mark } from '@glassine/core/review/marks';
import type { Readers } from '@glassine/core/review/threads';
import { isComment } from '@glassine/core/rules/activityKinds';
import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { toast } from '../../components/feedback/toast';
import { useAccount } from '../accounts/useAccount';
import { useSavedRead } from '../workspaces/useSavedRead';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { ACTIVITY_KEY, useMarkRead } from './news';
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

export type OpenedComment = WithText<ThreadComment>;

export const openComments = (
  { primitives }: Pick<Account, 'primitives'>,
  gallery: Gallery,
  comments: ThreadComment[],
): Promise<OpenedComment[]> =>
  Promise.all(comments.map((row) => withText(primitives, gallery.key, row)));

type Threads = Omit<EndpointOutput<typeof readPhotoThreads>, 'comments'> & {
  comments: OpenedComment[];
};

/** A tally does not say who hearted a photo, so its hearts are left out. */
const NO_THREADS: Threads = { comments: [], deletedPins: [], next: null, heartedBy: [], hearts: 0 };

export function useThreads(gallery: Gallery, photoId: string): UseQueryResult<Threads> {
  const { name, read } = savedThreads(gallery.id, photoId);
  const savedRead = useSavedRead();
  async function readOpened(account: Account): Promise<Threads> {
    const reply = await read(account);
    return { ...reply, comments: await openComments(account, gallery, reply.comments) };
  }
  return useQuery({
    queryKey: [...ACTIVITY_KEY, gallery.id, name],
    async queryFn(context) {
      try {
        return await savedRead(context, { subjectId: gallery.id, name, read: readOpened });
      } catch (error) {
        if (!isTemporary(error)) throw error;
        // A kept gallery saves threads only for the photos whose tallies count a comment.
        const tallies = await savedRead(context, savedTallies(gallery.id));
        if (tallies.some(({ id, comments }) => id === photoId && comments > 0)) throw error;
        return NO_THREADS;
      }
    },
  });
}

/** Gives the function that marks a photo's comments as read, after which an edit to one notifies. */
export function useReadComments(galleryId: string, photoId: string): () => void {
  const hub = useWorkspaceHub();
  const markRead = useMarkRead();
  return useCallback(() => {
    for (const { id, kind, unread, subjectId, photoIds } of hub.list('entries').rows) {
      if (unread && isComment(kind) && subjectId === galleryId && photoIds.includes(photoId))
        markRead({ entryId: id }).catch(ignoreFailure);
    }
  }, [hub, markRead, galleryId, photoId]);
}

export function useReply(
  gallery: Gallery,
  place: Readers & { photoId: string; versionId: string },
  mark: Mark | null,
  pin: number,
): (text: string, seed: FormSeed) => Promise<void> {
  const { primitives } = useAccount();
  const answer = useAnswer();
  const readComments = useReadComments(gallery.id, place.photoId);
  return async (text, seed) => {
    const id = idFrom(seed, 'reply');
    const bodyEnc = await commentBody.seal(primitives, gallery.key, id, bodyOf(text, mark, pin));
    const body = { ...place, id, bodyEnc };
    await answer((api) => api.call(replyToClient, { params: { id: gallery.id }, body }));
    readComments();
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
