import { SAMPLE_SIZE, type ActivityEntry } from '@glassine/core/api/contracts/activity';
import type { ReactNode } from 'react';
import { Stack } from '../../components/Stack';
import { useIsWide } from '../../theme';
import { Photo } from './Photo';

const NARROW_SLOTS = 5;

/** The first few of an entry's photos. Empty slots keep them one size however many there are. */
export function PhotoStrip({ entry }: { entry: ActivityEntry }): ReactNode {
  // Several guests may have hearted the same photo.
  const fileIds = [...new Set(entry.fileIds)];
  const slots = useIsWide() ? SAMPLE_SIZE : NARROW_SLOTS;
  return (
    <Stack row gap="xs">
      {Array.from({ length: slots }, (_, slot) => (
        <Stack grow key={fileIds[slot] ?? slot}>
          {slot < fileIds.length && (
            <Photo workspaceId={entry.workspaceId} fileId={fileIds[slot]} />
          )}
        </Stack>
      ))}
    </Stack>
  );
}
