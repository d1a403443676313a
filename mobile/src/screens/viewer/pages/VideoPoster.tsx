import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { Stack } from '../../../components/Stack';
import { useStage } from '../stageContext';
import { Pictures } from './Pictures';

export function VideoPoster({ file }: { file: FileItem }): ReactNode {
  const { t } = useTranslation('viewer');
  const { playVideo } = useStage();
  return (
    <Stack grow center>
      <Pictures file={file} />
      <IconButton variant="add" icon="play" label={t('play')} onPress={playVideo} />
    </Stack>
  );
}
