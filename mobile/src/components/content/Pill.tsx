import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useTheme, wash, type Tone } from '../../theme';
import { Text } from '../Text';

interface Props {
  label: string;
  /** `news` is solid, so that it can lie on a photograph. */
  tone?: Tone | 'news';
}

export function Pill({ label, tone = 'muted' }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = tone === 'news' ? colors.badge : wash(colors[tone]);
  return (
    <View style={styles.ground}>
      <Text
        variant="pill"
        color={tone === 'news' ? 'onPhoto' : tone}
        maxFontSizeMultiplier={1.4}
        style={[styles.label, { backgroundColor }]}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Straight on the page, a wash would take some tones under 4.5:1.
  ground: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.card },
  label: { paddingHorizontal: 10, paddingVertical: space.xs },
}));
