import { themeAt } from '@glassine/core/rules/galleryThemes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../../components/Text';
import { makeStyles, radius, size, space, themes } from '../../../../theme';
import { MiniatureCover } from './MiniatureCover';
import { MiniaturePhotos } from './MiniaturePhotos';
import { DEVICES, type PageContent, type PageProps } from './page';

/** Both devices are drawn at full size on this desk, which is then scaled to fit. */
const DESK = { width: 1560, height: 1020, margin: 70 };

function DeviceScreen(props: PageProps): ReactNode {
  const { gallery, device } = props;
  const styles = useStyles();
  const { width, height, bezel, corner } = DEVICES[device];
  const theme = themeAt(gallery.theme);
  return (
    <View
      style={[
        styles.device,
        styles[device],
        { width, height, padding: bezel, borderRadius: corner },
      ]}
    >
      <View style={[styles.screen, { borderRadius: corner - bezel, backgroundColor: theme.page }]}>
        <MiniatureCover {...props} />
        {gallery.note ? (
          <Text
            variant="body"
            align="center"
            numberOfLines={3}
            allowFontScaling={false}
            style={[styles.note, { color: theme.muted }]}
          >
            {gallery.note}
          </Text>
        ) : null}
        <MiniaturePhotos {...props} />
      </View>
    </View>
  );
}

/** The top of the client's page on a laptop and on a phone, redrawn at each choice. */
export function Miniature(content: PageContent): ReactNode {
  const { t } = useTranslation('galleries');
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const label = t('design.miniature', {
    theme: t(`themes.${themeAt(content.gallery.theme).name}`),
    layout: t(`layouts.${content.gallery.layout}`),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.stage}
    >
      {width > 0 && (
        <View aria-hidden style={[styles.desk, { transform: [{ scale: width / DESK.width }] }]}>
          <DeviceScreen {...content} device="laptop" />
          <DeviceScreen {...content} device="phone" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: {
    aspectRatio: DESK.width / DESK.height,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  desk: {
    position: 'absolute',
    width: DESK.width,
    height: DESK.height,
    transformOrigin: 'top left',
  },
  device: {
    position: 'absolute',
    backgroundColor: themes.dark.colors.raised,
    boxShadow: `0 24px 60px -16px ${colors.scrim}`,
  },
  laptop: { top: DESK.margin, left: DESK.margin },
  phone: { bottom: DESK.margin, right: DESK.margin },
  screen: { flex: 1, overflow: 'hidden', gap: space.xl },
  note: { alignSelf: 'center', maxWidth: size.column, paddingHorizontal: space.xl },
}));
