import {
  startEmailSignIn,
  verifyEmailSignIn,
  type DeviceLabel,
} from '@glassine/core/api/contracts/accounts';
import {
  PROVIDERS,
  listProviders,
  signInWith,
  startRelay,
  type Provider,
} from '@glassine/core/api/contracts/accountsIdentity';
import { isApiError, offline } from '@glassine/core/api/errors';
import { idFrom, type FormSeed } from '@glassine/core/crypto/formSeed';
import { ignoreFailure } from '@glassine/core/pacing';
import {
  formatAwaitedCode,
  parseAwaitedCode,
  type AwaitedCode,
} from '@glassine/core/rules/awaitedCode';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/useServices';
import { useSession } from './useSession';

const AWAITED_CODE = 'glassine.awaitedCode';

/** The code that was awaited before a reload or a restart. Undefined until that is known. */
export function useEarlierCode(): AwaitedCode | null | undefined {
  const { keyStore } = useServices();
  const [earlier, setEarlier] = useState<AwaitedCode | null>();
  useEffect(() => {
    keyStore.loadText(AWAITED_CODE).then(
      (text) => setEarlier(parseAwaitedCode(text, Date.now())),
      () => setEarlier(null),
    );
  }, [keyStore]);
  return earlier;
}

/** Call it when a code has just been mailed, and with null when none is awaited any more. */
export function useRememberCode(): (awaited: AwaitedCode | null) => void {
  const { keyStore } = useServices();
  return (awaited) =>
    void keyStore
      .saveText(AWAITED_CODE, awaited && formatAwaitedCode(awaited, Date.now()))
      .catch(ignoreFailure);
}

/** Someone who has yet to sign in is told the same, whichever end of the line is down. */
function unreachableAsOffline(error: unknown): never {
  throw isApiError(error, 'unreachable') ? offline() : error;
}

function useDeviceLabel(): DeviceLabel {
  const { device, deviceName } = useServices();
  return { kind: device, name: deviceName };
}

export function useProviders(): Provider[] {
  const session = useSession();
  const { data } = useQuery({
    queryKey: ['providers'],
    queryFn: () => session.api().call(listProviders),
    meta: { public: true },
  });
  return PROVIDERS.filter((provider) => data?.providers.includes(provider));
}

export function useSendCode(): (email: string, seed: FormSeed) => Promise<unknown> {
  const session = useSession();
  return (email, seed) =>
    session
      .api()
      .call(startEmailSignIn, { body: { email, formId: idFrom(seed, 'form') } })
      .catch(unreachableAsOffline);
}

export function useVerifyCode(
  awaited: AwaitedCode,
): (code: string, seed: FormSeed) => Promise<void> {
  const session = useSession();
  const device = useDeviceLabel();
  const rememberCode = useRememberCode();
  return async (code, seed) => {
    const body = { ...awaited, code, device, formId: idFrom(seed, 'form') };
    const verified = session.api().call(verifyEmailSignIn, { body });
    const signedIn = await verified.catch(unreachableAsOffline);
    rememberCode(null);
    await session.signIn(signedIn);
  };
}

export function useProviderSignIn(
  onCodeNeeded: (awaited: AwaitedCode) => void,
): UseMutationResult<void, Error, Provider> {
  const session = useSession();
  const device = useDeviceLabel();
  const { serverUrl, promptIdentity } = useServices();
  return useMutation({
    async mutationFn(provider) {
      const proof = await promptIdentity(
        serverUrl + startRelay.path.replace(':provider', provider),
      );
      if (!proof) return;
      const answer = await session
        .api()
        .call(signInWith[provider], { body: { ...proof, device } })
        .catch(unreachableAsOffline);
      if ('token' in answer) await session.signIn(answer);
      else onCodeNeeded(answer);
    },
  });
}
