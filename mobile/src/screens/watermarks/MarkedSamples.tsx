import type { Bytes } from '@glassine/core/bytes';
import { systemClock } from '@glassine/core/clock';
import { openLibraryFile } from '@glassine/core/downloads/libraryFiles';
import { readWhole } from '@glassine/core/downloads/streams';
import type { FileItem } from '@glassine/core/library/item';
import { paced } from '@glassine/core/pacing';
import { dataUrl } from '@glassine/core/previews/dataUrl';
import { PICTURE_TYPE } from '@glassine/core/previews/sizes';
import { lightAndDark } from '@glassine/core/watermarks/samples';
import type { Watermark } from '@glassine/core/watermarks/watermark';
import UPNG from '@pdf-lib/upng';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '../../components/content/Card';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/accounts/useAccount';
import { useLibrary } from '../../state/library/useLibrary';
import { makeStyles, space } from '../../theme';
import { PlainImage } from '../previews/PlainImage';

const REDRAW_GAP_MS = 30;
const PLAIN = { width: 600, height: 400, light: 0xf0, dark: 0x20 };

type Tone = 'light' | 'dark';

/** Stands in for a photo in a studio that has none yet. */
function plainPicture(tone: Tone): Bytes {
  const { width, height } = PLAIN;
  const pixels = new Uint32Array(width * height).fill(0xff000000 + PLAIN[tone] * 0x010101);
  return new Uint8Array(UPNG.encode([pixels.buffer], width, height, 0));
}

/** Draws as the real thing is drawn, and skips the marks that a moving slider has left behind. */
function useMarkedUrl(picture: Bytes | undefined, mark: Watermark): string | undefined {
  const { drawWatermark } = useServices();
  const [url, setUrl] = useState<string>();
  const [redraw] = useState(() => {
    let latest: [Bytes, Watermark];
    const drawSoon = paced(systemClock, REDRAW_GAP_MS, async () => {
      setUrl(dataUrl(PICTURE_TYPE, (await drawWatermark(...latest)).preview));
    });
    return (...wanted: typeof latest): void => {
      latest = wanted;
      drawSoon();
    };
  });
  useEffect(() => {
    if (picture) redraw(picture, mark);
  }, [redraw, picture, mark]);
  return url;
}

function Sample({ tone, file, mark }: { tone: Tone; file?: FileItem; mark: Watermark }): ReactNode {
  const { t } = useTranslation('brand', { keyPrefix: 'watermark' });
  const account = useAccount();
  const { data } = useQuery({
    queryKey: ['watermarkSample', file?.id ?? tone],
    queryFn: () =>
      file ? readWhole(openLibraryFile(account, file, 'thumbnail')) : plainPicture(tone),
    staleTime: Infinity,
    gcTime: 0,
  });
  const url = useMarkedUrl(data, mark);
  const { width = PLAIN.width, height = PLAIN.height } = file?.record ?? {};
  const aspectRatio = width / height;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`on.${tone}`)}
      style={{ flex: aspectRatio, aspectRatio }}
    >
      {url ? <PlainImage url={url} /> : null}
    </View>
  );
}

export function MarkedSamples({ mark }: { mark: Watermark }): ReactNode {
  const library = useLibrary();
  const { light, dark } = useMemo(() => lightAndDark(library.recentPhotos()), [library]);
  return (
    <Group style={useStyles().pair}>
      <Sample tone="light" file={light} mark={mark} />
      <Sample tone="dark" file={dark} mark={mark} />
    </Group>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pair: { flexDirection: 'row', gap: space.xxs, backgroundColor: colors.fill },
}));
