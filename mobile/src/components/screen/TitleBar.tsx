import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space, useIsWide } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface TitleBarProps {
  title: string;
  /** A tab's large left title. Other screens get a back button and a centred title. */
  large?: boolean;
  /** Above a large title, such as the workspace switcher. */
  eyebrow?: ReactNode;
  actions?: ReactNode;
  /** In place of going back one screen. */
  onBack?(): void;
}

/** The bar never scrolls away, so even the longest name must leave room for the screen. */
const MOST_LINES = 4;
/** A title of more letters is set a size smaller on a phone. */
const VERY_LONG = 30;
const ACTIONS_WIDTH = 186;
const LARGE_LETTER_WIDTH = 16;

export function TitleBar({ title, large, eyebrow, actions, onBack }: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const isVeryLong = !isWide && title.length > VERY_LONG;
  // The screens before Unlock have no navigator.
  const navigation = use(NavigationContext);
  const goBack = onBack ?? (large ? undefined : navigation?.goBack);
  const back = goBack && (
    <IconButton variant="glass" icon="chevron-back" label={t('back')} onPress={goBack} />
  );

  if (large || isWide) {
    const isLong = !isWide && title.length * LARGE_LETTER_WIDTH > width - ACTIONS_WIDTH;
    return (
      <Stack row style={styles.bar}>
        {back}
        <View style={styles.titles}>
          {eyebrow}
          {title ? (
            <Text
              role="heading"
              aria-level={1}
              variant={isVeryLong ? 'headline' : isLong ? 'section' : 'title'}
              numberOfLines={MOST_LINES}
              maxFontSizeMultiplier={1.3}
              style={styles.fitted}
            >
              {title}
            </Text>
          ) : null}
        </View>
        <Stack row gap={isWide ? 'sm' : 'xxs'}>
          {actions}
        </Stack>
      </Stack>
    );
  }
  return (
    <Stack row style={styles.bar}>
      <View style={styles.side}>{back}</View>
      <Stack grow>
        {title ? (
          <Text
            role="heading"
            aria-level={1}
            variant={isVeryLong ? 'rowTitle' : 'headline'}
            align="center"
            numberOfLines={MOST_LINES}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : null}
      </Stack>
      <Stack row gap="sm" style={styles.side}>
        {actions}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.touch },
  titles: { flex: 1, alignItems: 'flex-start', paddingLeft: space.xxs },
  fitted: { maxWidth: '100%' },
  side: { minWidth: size.touch },
});
