import type { Bytes } from '@glassine/core/bytes';
import type { FileItem } from '@glassine/core/library/item';
import { dataUrl } from '@glassine/core/previews/dataUrl';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/useServices';
import { useFileBytes } from '../../../state/downloads/useFileContent';
import { radius, space, themes } from '../../../theme';
import { useControlInsets } from '../controls/useControlInsets';
import { Opening } from './Opening';

/** As an image, a drawing runs no script and loads nothing. The chequers show white artwork. */
function pageFor(svg: Bytes): string {
  const { card, page } = themes.light.colors;
  return `<style>
    html { background: repeating-conic-gradient(${card} 0 25%, ${page} 0 50%) 0 0 / 24px 24px }
    img { position: fixed; inset: 6%; width: 88%; height: 88%; object-fit: contain }
  </style>
  <img alt="" src="${dataUrl('image/svg+xml', svg)}">`;
}

export function SvgPage({ file }: { file: FileItem }): ReactNode {
  const { views } = useServices();
  const insets = useControlInsets();
  const drawing = useFileBytes(file);
  const html = useMemo(() => drawing.value && pageFor(drawing.value), [drawing.value]);
  if (!html) return <Opening {...drawing} />;
  return (
    <View style={[styles.sheet, insets]}>
      <views.WebView label={file.name} source={{ html }} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
