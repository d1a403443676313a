import type { Bytes } from '@glassine/core/bytes';
import type { FrameView } from '@glassine/core/signatures/frameMessages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { PdfView } from './PdfView';

const COVER: FrameView = { mode: 'cover' };

interface Props {
  bytes: Bytes | undefined;
  label: string;
  height: number;
}

/** A document's first page, as a sheet of paper. */
export function PdfCover({ bytes, label, height }: Props): ReactNode {
  return (
    <View style={[styles.sheet, { height }]}>
      <View style={styles.withShadow}>
        <PdfView bytes={bytes} label={label} view={COVER} />
      </View>
    </View>
  );
}

/** The frame keeps these margins around the sheet, for its shadow. */
const SHADOW = space.xl + space.xs;

const styles = StyleSheet.create({
  sheet: { alignSelf: 'stretch', marginHorizontal: SHADOW, pointerEvents: 'none' },
  withShadow: { flex: 1, margin: -SHADOW, marginTop: -space.md },
});
