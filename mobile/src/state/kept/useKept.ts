import type { KeptShoot, KeptShoots } from '@glassine/core/kept/keptShoots';
import type { Shoot } from '@glassine/core/kept/shoot';
import { openLibraryFile } from '@glassine/core/downloads/libraryFiles';
import type { RemoteFile } from '@glassine/core/downloads/remoteFile';
import type { FileItem } from '@glassine/core/library/item';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import type { MenuItem } from '../../services/types/views';
import { useAccount } from '../accounts/useAccount';

export interface Keeping {
  shoots: KeptShoots;
  /** Opens the sheet that keeps a shoot, changes how, or removes it. */
  choose(shoot: Shoot): void;
  /** Until all that is kept has arrived. */
  usesMobileData: boolean;
  allowMobileData(): void;
}

/** Null outside the providers, as in a toast, where nothing is kept. */
export const KeepingContext = createContext<Keeping | null>(null);

const never = () => (): void => undefined;

function useFromShoots<Value>(select: (shoots: KeptShoots) => Value): Value | undefined {
  const shoots = use(KeepingContext)?.shoots;
  return useSyncExternalStore(shoots?.subscribe ?? never, () => shoots && select(shoots));
}

export const useKeptShoots = (): readonly KeptShoot[] | undefined =>
  useFromShoots(({ list }) => list);

/** The first of these that is kept. */
export const useKeptShoot = (...ids: string[]): KeptShoot | undefined =>
  useFromShoots(({ list }) => ids.flatMap((id) => list?.find((one) => one.id === id) ?? [])[0]);

export const useKeptBytes = (): number => useFromShoots(({ heldBytes }) => heldBytes) ?? 0;

/** Renders again only when that changes, and not with the progress. */
export const useIsWhollyKept = (id: string): boolean =>
  useFromShoots(({ list }) => list?.some((one) => one.id === id && one.isWhole)) ?? false;

export const useHasOriginal = (file: FileItem): boolean =>
  useFromShoots((shoots) => shoots.hasOriginal(file)) ?? false;

/** Opens originals from the device where they are kept, and otherwise from the server. */
export function useOpenOriginal(): (file: FileItem) => RemoteFile {
  const account = useAccount();
  const shoots = use(KeepingContext)?.shoots;
  return useCallback(
    (file) => shoots?.open(file) ?? openLibraryFile(account, file),
    [account, shoots],
  );
}

export function useKeepMenuItem(): (shoot: Shoot) => MenuItem & { icon: IconName } {
  const { t } = useTranslation('kept');
  const choose = use(KeepingContext)?.choose;
  return useCallback(
    (shoot) => ({
      label: t('keep'),
      icon: 'arrow-down-circle-outline',
      onSelect: () => choose?.(shoot),
    }),
    [t, choose],
  );
}
