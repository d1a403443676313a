import type { Account } from '@glassine/core/accounts/account';
import { bytesDownload } from '@glassine/core/downloads/download';
import { ignoreFailure } from '@glassine/core/pacing';
import { PDF_TYPE, provisionalName, signedName } from '@glassine/core/signatures/formats/document';
import { decodeTerms } from '@glassine/core/signatures/formats/terms';
import { provisionalCopy, type Release } from '@glassine/core/signatures/inPerson/release';
import {
  openReleaseStore,
  type ReleaseStore,
} from '@glassine/core/signatures/inPerson/releaseStore';
import {
  closeCopy,
  endRun,
  hasRun,
  keepCopyOpen,
  loadRun,
  openCopyIds,
  saveRun,
  type Run,
} from '@glassine/core/signatures/inPerson/run';
import { summaryOf } from '@glassine/core/signatures/inPerson/uploadRelease';
import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useServices } from '../../services/useServices';
import { useAccount, useVault } from '../accounts/useAccount';
import { useScheduler } from '../background/useScheduler';

const runKey = ['inPersonRun'];
const handedOverKey = ['handedOver'];
const stores = new WeakMap<Account, ReleaseStore>();

export function useReleaseStore(): ReleaseStore {
  const account = useAccount();
  const { releaseStorage } = useServices();
  const store = stores.get(account) ?? openReleaseStore(account, releaseStorage);
  stores.set(account, store);
  return store;
}

/** The releases that were signed on this device and have not been uploaded. */
export function useWaitingReleaseIds(): string[] {
  const store = useReleaseStore();
  const { data = [], refetch } = useQuery({ queryKey: ['waitingReleases'], queryFn: store.ids });
  useEffect(() => store.subscribe(() => void refetch()), [store, refetch]);
  return data;
}

const waitingReleaseKey = (id: string): string[] => ['waitingRelease', id];

/** Only the summary is held, since each release has a PDF. */
export const releaseSummaryQuery = (
  store: ReleaseStore,
  id: string,
): { queryKey: string[]; queryFn(): Promise<ReturnType<typeof summaryOf> | null> } => ({
  queryKey: waitingReleaseKey(id),
  queryFn: () => store.read(id).then((release) => release && summaryOf(release)),
});

/** When these waiting releases were signed. They are read one at a time. */
export function useSigningTimes(ids: string[]): number[] {
  const store = useReleaseStore();
  const { data = [] } = useQuery({
    queryKey: ['signingTimes', ids],
    async queryFn({ client }) {
      const times = [];
      for (const id of ids) {
        const summary = await client
          .ensureQueryData(releaseSummaryQuery(store, id))
          .catch(() => null);
        times.push(...(summary?.inPerson ?? []).map(({ signedAt }) => signedAt));
      }
      return times;
    },
  });
  return data;
}

export interface OpenCopy {
  id: string;
  release: Release;
}

/** The copy that still awaited someone when the app last stopped, if there is one. */
export function useOpenCopy(): UseQueryResult<OpenCopy | null> {
  const vault = useVault();
  const store = useReleaseStore();
  return useQuery({
    queryKey: ['openCopy'],
    async queryFn() {
      for (const id of await openCopyIds(vault)) {
        const release = await store.read(id);
        if (release) return { id, release };
      }
      return null;
    },
    staleTime: 'static',
    gcTime: 0,
  });
}

interface Copies {
  /** One that is open waits for its next signer, and goes up once it is closed. */
  save(id: string, release: Release, isOpen: boolean): Promise<void>;
  close(id: string): Promise<void>;
  discard(id: string): Promise<void>;
}

export function useCopies(): Copies {
  const vault = useVault();
  const store = useReleaseStore();
  const scheduler = useScheduler();
  const queryClient = useQueryClient();
  return useMemo(
    () => ({
      async save(id, release, isOpen) {
        if (isOpen) await keepCopyOpen(vault, id);
        await store.save(id, release);
        void queryClient.invalidateQueries({ queryKey: waitingReleaseKey(id) });
      },
      close: (id) => closeCopy(vault, id).then(() => scheduler.ask('uploadReleases')),
      discard: (id) => store.discard(id).then(() => closeCopy(vault, id)),
    }),
    [vault, store, scheduler, queryClient],
  );
}

/** Its data is null unless the device has been handed over. */
export function useRun(): UseQueryResult<Run | null> {
  const vault = useVault();
  return useQuery({ queryKey: runKey, queryFn: () => loadRun(vault), staleTime: 'static' });
}

/** Whether someone else may be holding a locked device. They may be, until that is known. */
export function useIsHandedOver(): boolean {
  const { storage } = useServices();
  const { data, isPending } = useQuery({
    queryKey: handedOverKey,
    queryFn: () => hasRun(storage),
    gcTime: 0,
  });
  return data ?? isPending;
}

/** Hands the device over or, given null, takes it back. */
export function useSetRun(): (run: Run | null) => Promise<void> {
  const vault = useVault();
  const queryClient = useQueryClient();
  const scheduler = useScheduler();
  return async (run) => {
    await (run ? saveRun(vault, run) : endRun(vault));
    queryClient.setQueryData(runKey, run);
    void queryClient.resetQueries({ queryKey: handedOverKey });
    if (!run) scheduler.ask('uploadReleases');
  };
}

/** Shares the signed PDF if the release has become a request that has one, and else a provisional copy. */
export function useShareRelease(): (release: Release, request?: SignatureRequest) => Promise<void> {
  const account = useAccount();
  const { sharePdf } = useServices();
  return async (release, request) => {
    const title = decodeTerms(release.terms).title.text;
    const final = request && (await readSignedPdf(account, request).catch(ignoreFailure));
    const name = final ? signedName(title) : provisionalName(title);
    const bytes = final ?? (await provisionalCopy(release, account.email));
    await sharePdf(bytesDownload({ name, mimeType: PDF_TYPE }, bytes));
  };
}
