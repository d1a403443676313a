import { isCancellation } from '@glassine/core/cancelling';
import type { Download } from '@glassine/core/downloads/download';
import { FileRefused } from '@glassine/core/downloads/saveInTurn';
import { use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../components/feedback/errorMessage';
import { toast } from '../../components/feedback/toast';
import type { Destination } from '../../services/types/downloads';
import { useServices } from '../../services/useServices';
import { StartJobContext } from './jobs';

type SaveDownload = (wanted: Download | Promise<Download[]>, destination?: Destination) => void;

/** Saves with progress in the dock, and says how it ended. By default it goes wherever files go. */
export function useSaveDownload(): SaveDownload {
  const { t } = useTranslation('downloads');
  const { device, downloads, openSettings } = useServices();
  const startJob = use(StartJobContext);

  return useCallback<SaveDownload>(
    function saveTo(wanted, destination = device === 'phone' ? 'files' : 'browser') {
      let leftPart = false;
      const onFileBegun = (): void => void (leftPart = true);

      function offerFiles(refused: Download[], savedCount: number): void {
        toast.error(t('refused', { count: refused.length, name: refused[0]?.name ?? '' }), {
          description: savedCount > 0 ? t('restSaved', { count: savedCount }) : undefined,
          action: {
            label: t('to.files'),
            onPress: () => saveTo(Promise.resolve(refused), 'files'),
          },
        });
      }

      async function save(): Promise<void> {
        const all = [await wanted].flat();
        const [first] = all;
        if (!first) return toast.info(t('nothing'));

        const saver = await downloads.openDestination(destination);
        if (!saver) {
          const action = openSettings
            ? { label: t('openSettings'), onPress: openSettings }
            : undefined;
          return toast.info(t('photosDenied'), { action });
        }
        const title = all.length === 1 ? first.name : t('files', { count: all.length });
        const refused: Download[] = [];
        await startJob(title, all, async (download, watching) => {
          await saver(download, { ...watching, onFileBegun }).catch((error: unknown) => {
            if (!(error instanceof FileRefused)) throw error;
            refused.push(download);
          });
          leftPart = false;
        });
        if (refused.length > 0) return offerFiles(refused, all.length - refused.length);
        toast.success(t(`done.${destination}`), { description: title });
      }

      save().catch((error: unknown) => {
        const description = leftPart ? t('incomplete') : undefined;
        if (!isCancellation(error))
          toast.error(t('failed', { reason: errorMessage(error) }), { description });
        else if (leftPart) toast.info(t('cancelled'), { description });
      });
    },
    [t, device, downloads, openSettings, startJob],
  );
}
