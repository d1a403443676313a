import { openLibraryFile } from '@glassine/core/downloads/libraryFiles';
import { isFile } from '@glassine/core/library/item';
import { kindOf } from '@glassine/core/previews/kinds';
import { formatBytes } from '@glassine/core/rules/sizes';
import { pickDocument, type PickedDocument } from '@glassine/core/signatures/draft';
import { MAX_DOCUMENT_BYTES } from '@glassine/core/rules/signatureLimits';
import type { Picked, SourceFile } from '@glassine/core/uploads/picking/source';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { errorMessage } from '../../../components/feedback/errorMessage';
import { toast } from '../../../components/feedback/toast';
import { Stack } from '../../../components/Stack';
import { useServices } from '../../../services/useServices';
import { useAccount } from '../../../state/accounts/useAccount';
import { ItemPickerSheet } from '../../library/ItemPickerSheet';

interface Props {
  workspaceId: string;
  onChoose(document: PickedDocument): void;
}

export function DocumentChooser({ workspaceId, onChoose }: Props): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'form' });
  const account = useAccount();
  const { uploader } = useServices();
  const [isBrowsing, setBrowsing] = useState(false);
  const [isOver, setOver] = useState(false);
  const isFocused = useIsFocused();
  const reading = useMutation({
    mutationFn: (read: () => Promise<PickedDocument>) => read(),
    onSuccess: (document) => onChoose(document),
    gcTime: 0,
  });

  async function take(picking: Promise<Picked | 'denied'>): Promise<void> {
    const picked = await picking;
    const files = picked === 'denied' ? [] : picked.files;
    const [file] = files;
    const release = (): void => files.forEach((each) => uploader.sources.release(each));
    if (file) reading.mutate(() => pickDocument(file.name, file).finally(release));
  }

  const onDrop = useEffectEvent(
    (dropped: Promise<SourceFile[]>) =>
      void take(dropped.then((files) => ({ files }))).catch(toast.error),
  );
  useEffect(() => {
    if (isFocused)
      return uploader.watchDrops?.({ onHover: setOver, onDrop: (files) => onDrop(files) });
  }, [uploader, isFocused]);

  return (
    <>
      {reading.error && (
        <Banner tone="danger" icon="alert-circle-outline" message={errorMessage(reading.error)} />
      )}
      <Card>
        <EmptyState
          icon="document-text-outline"
          title={t(isOver ? 'drop' : 'document')}
          message={t('documentDetail', { size: formatBytes(MAX_DOCUMENT_BYTES) })}
        >
          <Stack gap="sm" style={styles.ways}>
            <Button
              label={t(reading.isPending ? 'reading' : 'choose')}
              busy={reading.isPending}
              onPress={() => void take(uploader.pick('files')).catch(toast.error)}
            />
            <Button
              variant="plain"
              label={t('fromLibrary')}
              disabled={reading.isPending}
              onPress={() => setBrowsing(true)}
            />
          </Stack>
        </EmptyState>
      </Card>
      <ItemPickerSheet
        visible={isBrowsing}
        onClose={() => setBrowsing(false)}
        workspaceId={workspaceId}
        title={t('choose')}
        accept={(file) => kindOf(file) === 'pdf'}
        onPick={(items) => {
          const file = items.find(isFile);
          if (file) reading.mutate(() => pickDocument(file.name, openLibraryFile(account, file)));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ ways: { width: '100%', maxWidth: 280 } });
