import { notFound } from '@glassine/core/api/errors';
import { studioIn } from '@glassine/core/clients/belongings';
import { MINUTE, SECOND } from '@glassine/core/clock';
import { coverOf } from '@glassine/core/galleries/cover';
import { nameToGreet } from '@glassine/core/messages/addressees';
import { loadCover } from '@glassine/core/messages/cover';
import {
  buildMessage,
  hidesContents,
  languageOf,
  loadLetterhead,
  type Cover,
  type Letterhead,
  type Message,
  type Sending,
} from '@glassine/core/messages/message';
import { wordingFor } from '@glassine/core/messages/wordings';
import type { Member, OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import {
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services/useServices';
import { useLibrary } from '../library/useLibrary';
import { presetsOrStandard } from '../presets/usePresets';
import { useWorkspaceHub } from '../workspaces/useWorkspace';

const UNSIGNED: Letterhead = { senderName: '', brand: null };

const letterheadQuery = (member: Member): FetchQueryOptions<Letterhead> => ({
  queryKey: ['letterhead', member.workspace.ownerId],
  queryFn: () => loadLetterhead(member),
});

export const useLetterhead = (member: Member): UseQueryResult<Letterhead> =>
  useQuery(letterheadQuery(member));

export function useMessageCover(
  open: OpenWorkspace,
  sending: Sending,
): UseQueryResult<Cover | null> {
  const { shrinkJpeg } = useServices();
  const { id, rights, gallery } = sending;
  const library = useLibrary(open.workspace.id);
  const chosen = gallery && coverOf(gallery, library);
  const isGated = hidesContents(sending);
  return useQuery({
    queryKey: ['messageCover', id, rights, isGated, chosen?.id, chosen?.pictures],
    queryFn: () => loadCover(open, sending, shrinkJpeg),
    // A new Proofs link has no marked picture for its first moments.
    refetchInterval: ({ state }) =>
      state.data === null && !isGated && rights?.watermark === true && 3 * SECOND,
    staleTime: MINUTE,
    gcTime: 0,
  });
}

/** Gives the message as it starts, without a cover, for the ways of sending that show it themselves. */
export function useUsualMessage(
  workspaceId: string,
): (sending: Sending, url: string) => Promise<Message> {
  const client = useQueryClient();
  const open = useWorkspaceHub().open(workspaceId);
  // Fetched ahead, since a browser opens a composer only just after a press.
  useEffect(() => {
    if (!open) return;
    void presetsOrStandard(client, open);
    void client.prefetchQuery(letterheadQuery(open));
  }, [client, open]);

  return async (sending, url) => {
    if (!open) throw notFound('workspace');
    const [presets, letterhead] = await Promise.all([
      presetsOrStandard(client, open),
      client.ensureQueryData(letterheadQuery(open)).catch(() => UNSIGNED),
    ]);
    const language = languageOf(sending, presets);
    const wording = wordingFor(presets, { kind: sending.kind, language });
    const clientName = nameToGreet(studioIn(open), sending);
    return buildMessage(sending, {
      language,
      url,
      letterhead,
      presets,
      wording,
      clientName,
      cover: null,
    });
  };
}
