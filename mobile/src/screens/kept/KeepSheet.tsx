import { fileIdsOf } from '@glassine/core/galleries/arrangement';
import { savedArrangement } from '@glassine/core/galleries/loadGalleries';
import type { KeptShoots } from '@glassine/core/kept/keptShoots';
import { deviceFull } from '@glassine/core/kept/pieces';
import {
  contentsToKeep,
  QUALITIES,
  sizeOfContents,
  type Quality,
  type Shoot,
} from '@glassine/core/kept/shoot';
import { filesAmong, isFile, type FileItem } from '@glassine/core/library/item';
import { wholeLibrary } from '@glassine/core/library/placeItems';
import { formatBytes } from '@glassine/core/rules/sizes';
import { readOrReplay } from '@glassine/core/sync/savedReplies';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { IconTile } from '../../components/content/IconTile';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { RadioRow } from '../../components/rows/RadioRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useClosing } from '../../components/sheet/useClosing';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../services/useServices';
import { useOpenAccount } from '../../state/accounts/useAccount';
import { useScheduler } from '../../state/background/useScheduler';
import { useKeptShoot } from '../../state/kept/useKept';

interface Props {
  open: OpenWorkspace;
  shoot: Shoot;
  shoots: KeptShoots;
  onClosed(): void;
}

interface Survey {
  files: FileItem[];
  sizes: Record<Quality, number>;
  freeBytes: number;
}

function useSurvey(open: OpenWorkspace, { kind, id }: Shoot): UseQueryResult<Survey> {
  const keeper = useOpenAccount();
  const { keptStorage } = useServices();
  return useQuery({
    queryKey: ['keepSurvey', id],
    gcTime: 0,
    async queryFn() {
      const library = await wholeLibrary(open);
      const arrangement =
        kind === 'gallery' && (await readOrReplay(keeper, savedArrangement(open.workspace, id)));
      const files = arrangement
        ? filesAmong(library, fileIdsOf(arrangement))
        : library.descendants(id).filter(isFile);
      const sizeAs = (quality: Quality): number => sizeOfContents(contentsToKeep(files, quality));
      const sizes = { previews: sizeAs('previews'), originals: sizeAs('originals') };
      return { files, sizes, freeBytes: await keptStorage.freeBytes() };
    },
  });
}

export function KeepSheet({ open, shoot, shoots, onClosed }: Props): ReactNode {
  const { t } = useTranslation(['kept', 'common']);
  const { askToKeepKey } = useServices();
  const scheduler = useScheduler();
  const survey = useSurvey(open, shoot);
  // As it was on opening, so that the buttons do not change while the sheet leaves.
  const [kept] = useState(useKeptShoot(shoot.id));
  const [picked, setQuality] = useState(kept?.quality);
  const closing = useClosing(onClosed);
  const { data } = survey;
  const quality = picked ?? (data?.sizes.previews === 0 ? 'originals' : 'previews');
  const isTooLarge = data && data.sizes[quality] - (kept?.doneBytes ?? 0) > data.freeBytes;

  async function warnOfErasing(): Promise<void> {
    const risk = await askToKeepKey?.();
    if (risk) toast.info(t(`mayBeErased.${risk.erasedWhen}`));
  }

  const keeping = useMutation({
    mutationFn: (files: FileItem[]) => shoots.keep(shoot, quality, files),
    onSuccess() {
      // It may have changed while the sheet was open.
      scheduler.ask('followKept', shoot.workspaceId);
      if (!kept) void warnOfErasing();
      closing.onClose();
    },
    onError: (error) => toast.error(error),
  });
  const removing = useMutation({
    mutationFn: () => shoots.remove(shoot.id),
    onSuccess() {
      toast.success(t('removed'), { description: t('removedDetail') });
      closing.onClose();
    },
    onError: (error) => toast.error(error),
  });

  return (
    <Sheet
      {...closing}
      title={t('keep')}
      subtitle={shoot.name}
      leading={<IconTile icon="arrow-down-circle-outline" />}
      footer={
        <Stack gap="xs">
          <Button
            label={t(kept ? 'common:save' : 'keep')}
            disabled={!data}
            busy={keeping.isPending}
            onPress={() => data && keeping.mutate(data.files)}
          />
          {kept && (
            <Button
              variant="dangerPlain"
              label={t('remove')}
              busy={removing.isPending}
              onPress={() => removing.mutate()}
            />
          )}
        </Stack>
      }
    >
      {data ? (
        <Group role="radiogroup" aria-label={t('what')}>
          {QUALITIES.map((one) => (
            <RadioRow
              key={one}
              chosen={one === quality}
              title={t(`quality.${one}`)}
              subtitle={t(`qualityHint.${one}`)}
              trailing={<Text color="muted">{formatBytes(data.sizes[one])}</Text>}
              onPress={() => setQuality(one)}
            />
          ))}
        </Group>
      ) : (
        <Pending query={survey} />
      )}
      {isTooLarge ? (
        <Banner
          tone="warning"
          title={deviceFull().message}
          message={t('free', { size: formatBytes(data.freeBytes) })}
        />
      ) : (
        <Text variant="detail" color="faint">
          {t('explanation')}
        </Text>
      )}
    </Sheet>
  );
}
