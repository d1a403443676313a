import { formatBytes } from '@glassine/core/rules/sizes';
import type { DraftDocument } from '@glassine/core/signatures/draft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../../components/controls/TextButton';
import { Banner } from '../../../components/feedback/Banner';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../locales/format';
import { useDraftPdf } from '../../../state/signatures/documents';
import { useIsWide } from '../../../theme';
import { WIDE_COVER_HEIGHT } from '../BesideDocument';
import { PdfCover } from '../pdf/PdfCover';

const COVER_HEIGHT = 132;

export function ChosenDocument({
  document,
  onReplace,
}: {
  document: DraftDocument;
  onReplace(): void;
}): ReactNode {
  const { t } = useTranslation('signatures');
  const { name, pageCount, sizeBytes, hasSeal } = document;
  const { data: bytes } = useDraftPdf(document);
  const height = useIsWide() ? WIDE_COVER_HEIGHT : COVER_HEIGHT;
  return (
    <Stack>
      <PdfCover bytes={bytes} label={name} height={height} />
      <Stack row center gap="sm">
        <Text variant="detail" color="faint" numberOfLines={3} style={styles.facts}>
          {joinFacts(t('pages', { count: pageCount }), formatBytes(sizeBytes), name)}
        </Text>
        <TextButton small label={t('form.replace')} onPress={onReplace} />
      </Stack>
      {hasSeal && (
        <Banner
          tone="warning"
          icon="ribbon-outline"
          title={t('form.sealed')}
          message={t('form.sealedDetail')}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ facts: { flexShrink: 1 } });
