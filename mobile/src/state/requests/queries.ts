import { allPages } from '@glassine/core/api/contracts/paging';
import { getRequest, type ReceivedFile } from '@glassine/core/api/contracts/requests';
import { isReadable } from '@glassine/core/api/contracts/unreadable';
import type { FormSeed } from '@glassine/core/crypto/formSeed';
import type { FileRequest } from '@glassine/core/requests/fileRequest';
import { statusAt } from '@glassine/core/requests/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { toast } from '../../components/feedback/toast';
import { useSubmit, type Submission } from '../../components/form/useSubmit';
import { useAccount } from '../accounts/useAccount';
import {
  useRefreshRows,
  useRows,
  useScreenRow,
  type Rows,
  type ScreenRow,
} from '../workspaces/useRows';
import { useSavedRead } from '../workspaces/useSavedRead';
import { useWorkspaceHub } from '../workspaces/useWorkspace';

/** A request closes on time by itself, which is no change that the feed would carry. */
const asOfNow = (request: FileRequest): FileRequest => ({
  ...request,
  status: statusAt(request, Date.now()),
});

export function useRequests(): Rows<FileRequest> {
  const rows = useRows('requests');
  return useMemo(() => {
    const all = rows.all.map((row) => (isReadable(row) ? asOfNow(row) : row));
    return { ...rows, all, data: rows.data && all.filter(isReadable) };
  }, [rows]);
}

export function useRequest(id: string): ScreenRow<FileRequest> {
  const row = useScreenRow('requests', id, 'request');
  return { ...row, data: row.data && asOfNow(row.data) };
}

interface Received {
  /** As it stood when they were fetched. */
  request: FileRequest;
  files: ReceivedFile[];
}

/** Newest first. */
export function useReceivedFiles(request: FileRequest): UseQueryResult<ReceivedFile[]> {
  const { api } = useAccount();
  const hub = useWorkspaceHub();
  const savedRead = useSavedRead();
  const params = { id: request.id };

  /** While files arrive, the first page is enough, if it reaches back to those that are known. */
  async function withArrivals(
    known: Received,
    latest: FileRequest,
  ): Promise<ReceivedFile[] | undefined> {
    const { receivedCount, unreadableCount } = known.request;
    if (latest.receivedCount <= receivedCount || latest.unreadableCount !== unreadableCount)
      return undefined;
    const { files } = await api.call(getRequest, { params, query: {} });
    const overlap = known.files.findIndex(({ id }) => id === files.at(-1)?.id);
    return overlap < 0 ? undefined : [...files, ...known.files.slice(overlap + 1)];
  }

  return useQuery({
    queryKey: ['requests', request.id],
    async queryFn(context): Promise<Received> {
      const known = context.client.getQueryData<Received>(context.queryKey);
      const latest = hub.rows(request.workspaceId)?.get('requests', request.id) ?? request;
      const files =
        (known && (await withArrivals(known, latest))) ??
        (await savedRead(context, {
          subjectId: request.id,
          name: 'files',
          read: (account) =>
            allPages('files', (query) => account.api.call(getRequest, { params, query })),
        }));
      return { request: latest, files };
    },
    select: ({ files }) => files,
  });
}

/** A change to requests, after which they are synced. A failure shows as a toast. */
export function useRequestChange<Result, Input = void>(
  change: (input: Input, seed: FormSeed) => Promise<Result>,
): Submission<Input, Result> {
  const refresh = useRefreshRows();
  return useSubmit(change, {
    resetOnSuccess: true,
    onSuccess: () => void refresh(),
    onError: (error) => toast.error(error),
  });
}
