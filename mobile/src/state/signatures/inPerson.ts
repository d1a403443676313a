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
import { endRun, loadRun, saveRun, type Run } from '@glassine/core/signatures/inPerson/run';
import type { SignatureRequest } from '@glassine/core/signatures/requests';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services/useServices';
import { useAccount, useVault } from '../accounts/useAccount';

const runKey = ['inPersonRun'];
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

/** Its data is null unless the device has been handed over. */
export function useRun(): UseQueryResult<Run | null> {
  const vault = useVault();
  return useQuery({ queryKey: runKey, queryFn: () => loadRun(vault), staleTime: 'static' });
}

/** Hands the device over or, given null, takes it back. */
export function useSetRun(): (run: Run | null) => Promise<void> {
  const vault = useVault();
  const queryClient = useQueryClient();
  return async (run) => {
    await (run ? saveRun(vault, run) : endRun(vault));
    queryClient.setQueryData(runKey, run);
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
