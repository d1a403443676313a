import type { FileItem } from '@glassine/core/library/item';
import { mimeTypeOf } from '@glassine/core/previews/kinds';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/useServices';
import { useLocalCopy } from '../../../state/downloads/useFileContent';
import { PlainImage } from '../../previews/PlainImage';
import { canDrawOriginal, matchesTile } from '../presentation';
import { useStage } from '../stageContext';
import { Opening } from './Opening';
import { BLEND_MS, Pictures } from './Pictures';
import { SaveInstead } from './SaveInstead';

function Sharpened({ file }: { file: FileItem }): ReactNode {
  const { value } = useLocalCopy(file);
  if (!value) return null;
  // Android crashes on drawing over 26 megapixels. With `fill`, it keeps as many as it can draw.
  const isCapped = Platform.OS === 'android';
  return (
    <PlainImage
      url={value.url}
      contentFit={isCapped && matchesTile(file) ? 'fill' : 'contain'}
      allowDownscaling={isCapped}
      transition={BLEND_MS}
    />
  );
}

function OriginalAlone({ file }: { file: FileItem }): ReactNode {
  const original = useLocalCopy(file);
  const [isDamaged, setIsDamaged] = useState(false);
  if (isDamaged) return <SaveInstead file={file} reason="noPreview" />;
  if (!original.value) return <Opening {...original} />;
  return (
    <PlainImage
      url={original.value.url}
      accessibilityLabel={file.name}
      contentFit="contain"
      onError={() => setIsDamaged(true)}
    />
  );
}

export function PhotographPage({
  file,
  isCurrent,
}: {
  file: FileItem;
  isCurrent: boolean;
}): ReactNode {
  const { device } = useServices();
  const { isZoomed } = useStage();
  // Only a GIF's original moves.
  const [wantsOriginal, setWantsOriginal] = useState(mimeTypeOf(file) === 'image/gif');
  if (isCurrent && isZoomed && !wantsOriginal) setWantsOriginal(true);

  if (!file.pictures.preview) return isCurrent && <OriginalAlone file={file} />;
  return (
    <View accessible role="img" aria-label={file.name} style={StyleSheet.absoluteFill}>
      <Pictures file={file} />
      {isCurrent && wantsOriginal && !file.originalOn && canDrawOriginal(file, device) && (
        <Sharpened file={file} />
      )}
    </View>
  );
}
