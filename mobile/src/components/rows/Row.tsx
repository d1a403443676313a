import type { ReactNode } from 'react';
import type { ColorName, Tone } from '../../theme';
import { IconTile } from '../content/IconTile';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { RowFrame, type RowFrameProps } from './RowFrame';

interface Props extends RowFrameProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  /** In place of an icon, such as a thumbnail. */
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

/** A thing in a list: a file, a link, a person. */
export function Row({
  title,
  subtitle,
  subtitleColor = 'faint',
  icon,
  tone,
  leading,
  trailing,
  chevron,
  children,
  ...frame
}: Props): ReactNode {
  return (
    <RowFrame {...frame}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack grow gap="xxs">
        <Text variant="rowTitle">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      {trailing}
      {chevron && <Icon name="chevron-forward" size={16} color="faint" />}
    </RowFrame>
  );
}
