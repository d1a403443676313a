import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFileBytes } from '../../../state/downloads/useFileContent';
import { PdfPages } from '../../signatures/pdf/PdfPages';
import { useControlInsets } from '../controls/useControlInsets';
import { Opening } from './Opening';

export function OpenPdf({ file }: { file: FileItem }): ReactNode {
  const insets = useControlInsets();
  const pdf = useFileBytes(file);
  return (
    <View style={StyleSheet.absoluteFill}>
      {pdf.value ? (
        <PdfPages bytes={pdf.value} label={file.name} insets={insets} />
      ) : (
        <Opening {...pdf} />
      )}
    </View>
  );
}
