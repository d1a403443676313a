import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { makeStyles, radius, space, spring, useIsWide } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface SheetHeading {
  title: string;
  subtitle?: string;
  /** Before the title: a thumbnail, an icon tile or a back button. */
  leading?: ReactNode;
}

interface Props extends SheetHeading {
  pull: SharedValue<number>;
  onDismiss(): void;
}

const CLOSING_PULL = 120;
const CLOSING_SPEED = 800;

export function SheetHeader({ title, subtitle, leading, pull, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const drag = Gesture.Pan()
    .enabled(!isWide)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => pull.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_PULL || velocityY > CLOSING_SPEED) scheduleOnRN(onDismiss);
      pull.set(withSpring(0, spring));
    });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.header}>
        {!isWide && <View style={styles.handle} />}
        <Stack row>
          {leading}
          <Stack grow gap="xxs">
            <Text role="heading" aria-level={2} variant="section" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="detail" color="faint" numberOfLines={3}>
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          <IconButton icon="close" color="muted" label={t('close')} onPress={onDismiss} />
        </Stack>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    paddingTop: 20,
    paddingBottom: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  handle: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
}));
