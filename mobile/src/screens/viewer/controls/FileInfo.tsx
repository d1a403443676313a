import type { FileItem } from '@glassine/core/library/item';
import { marksOf } from '@glassine/core/library/photoMarks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../../components/content/Card';
import { RowFrame } from '../../../components/rows/RowFrame';
import { Text } from '../../../components/Text';
import { useLibrary } from '../../../state/library/useLibrary';
import { markFacts } from '../../catalogue/describeMarks';
import { fileFacts } from './fileFacts';

export function FileInfo({ file }: { file: FileItem }): ReactNode {
  const { t } = useTranslation('viewer');
  const marks = markFacts(marksOf(useLibrary(file.workspaceId), file));
  const groups = [...fileFacts(t, file), ...(marks.length > 0 ? [marks] : [])];
  return groups.map((facts, index) => (
    <Group key={index}>
      {facts.map(([label, value]) => (
        <RowFrame key={label}>
          <Text color="muted">{label}</Text>
          <Text selectable align="right" style={styles.value}>
            {value}
          </Text>
        </RowFrame>
      ))}
    </Group>
  ));
}

const styles = StyleSheet.create({ value: { flex: 1, minWidth: 0 } });
