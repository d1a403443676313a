import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, space } from '../../theme';
import { Button } from '../controls/Button';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ToastOptions {
  /** A toast replaces the one on screen that has its id. */
  id?: string;
  description?: string;
  /** In place of the icon. It is drawn outside the unlocked account's providers. */
  leading?: ReactNode;
  action?: { label: string; onPress(): void };
  onPress?(): void;
}

interface Props extends ToastOptions {
  message: string;
  onDone(): void;
}

export function ToastCard({
  message,
  description,
  leading,
  action,
  onPress,
  onDone,
}: Props): ReactNode {
  const styles = useStyles();
  const closeThen = (act: () => void) => (): void => {
    onDone();
    act();
  };
  const content = (
    <>
      {leading}
      <Stack grow gap="xxs">
        <Text variant="control" numberOfLines={4}>
          {message}
        </Text>
        {description ? (
          <Text variant="detail" color="muted" numberOfLines={3}>
            {description}
          </Text>
        ) : null}
      </Stack>
    </>
  );
  return (
    <View role="status" style={styles.card}>
      {onPress ? (
        <Touchable onPress={closeThen(onPress)} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {action && (
        <Button small variant="plain" label={action.label} onPress={closeThen(action.onPress)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  body: {
    flex: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
}));
