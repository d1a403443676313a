import { catalogueNamesOf } from '@glassine/core/library/item';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { IconTile } from '../../components/content/IconTile';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Row } from '../../components/rows/Row';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useClosing } from '../../components/sheet/useClosing';
import { Text } from '../../components/Text';
import type { NamedPicks } from './useCatalogueExports';
import { useCopyFiles, type Searched } from './useCopyFiles';

const MOST_NAMES = 30;

/** Says what it found in the chosen folder before it copies anything. */
export function CopyFilesSheet({
  picks,
  onClosed,
}: {
  picks: NamedPicks;
  onClosed(): void;
}): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'copy' });
  const closing = useClosing(onClosed);
  const [takesDoubtful, setTakesDoubtful] = useState(false);
  const { searched, isLooking, copied, failure, chooseFolder, copy, stop } = useCopyFiles(
    picks,
    closing.onClose,
  );

  const matches = searched?.matches ?? [];
  const missing = matches.filter(({ files }) => files.length === 0);
  const doubtful = matches.filter(({ isDoubtful }) => isDoubtful);
  const taken = matches.filter((one) => one.files.length > 0 && (takesDoubtful || !one.isDoubtful));
  const files = [...new Set(taken.flatMap((one) => one.files))];
  const isCopying = copied !== undefined;
  const progress = t('progress', { done: copied ?? 0, total: files.length });

  function namesOf(some: Searched['matches']): string {
    const names = some
      .slice(0, MOST_NAMES)
      .map(({ pick }) => catalogueNamesOf(pick)[0])
      .join(', ');
    return some.length > MOST_NAMES
      ? t('andMore', { names, count: some.length - MOST_NAMES })
      : names;
  }

  const buttons = (
    <>
      {searched && (
        <Button
          label={t('confirm', { count: files.length })}
          disabled={files.length === 0 || isLooking || !closing.visible}
          onPress={() => void copy(files)}
        />
      )}
      <Button
        variant={searched ? 'plain' : 'primary'}
        label={t(isLooking ? 'looking' : searched ? 'chooseAnother' : 'choose')}
        busy={isLooking}
        onPress={() => void chooseFolder()}
      />
    </>
  );

  return (
    <Sheet
      {...closing}
      title={t('title')}
      leading={<IconTile icon="copy-outline" tone="accent" />}
      footer={isCopying ? <Button variant="secondary" label={t('stop')} onPress={stop} /> : buttons}
    >
      <Text color="muted">{t('about')}</Text>
      {searched && (
        <Group>
          <Row
            icon="folder-outline"
            title={searched.folder.name}
            subtitle={
              isCopying ? progress : t('found', { found: taken.length, count: matches.length })
            }
          >
            {isCopying && <ProgressBar stepped label={progress} value={copied / files.length} />}
          </Row>
          {doubtful.length > 0 && (
            <SwitchRow
              label={t('doubtful', { count: doubtful.length })}
              hint={t('doubtfulHint', { names: namesOf(doubtful) })}
              value={takesDoubtful}
              disabled={isCopying}
              onChange={setTakesDoubtful}
            />
          )}
        </Group>
      )}
      {missing.length > 0 && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={t('missing')}
          message={namesOf(missing)}
        />
      )}
      {failure && <Banner tone="danger" icon="alert-circle-outline" message={failure} />}
    </Sheet>
  );
}
