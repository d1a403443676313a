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
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../services/useServices';
import { useSession } from './useSession';

/** An address that has been mailed a code, perhaps to finish an Apple or Google sign-in. */
export interface AwaitedCode {
  email: string;
  linkToken?: string;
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

export function useSendCode(): UseMutationResult<unknown, Error, string> {
  const session = useSession();
  return useMutation({
    mutationFn: (email) =>
      session.api().call(startEmailSignIn, { body: { email } }).catch(unreachableAsOffline),
  });
}

export function useVerifyCode(awaited: AwaitedCode): UseMutationResult<void, Error, string> {
  const session = useSession();
  const device = useDeviceLabel();
  return useMutation({
    async mutationFn(code) {
      const body = { ...awaited, code, device };
      const verified = session.api().call(verifyEmailSignIn, { body });
      await session.signIn(await verified.catch(unreachableAsOffline));
    },
  });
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
