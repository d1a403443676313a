import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../components/content/Card';
import { IconTile } from '../../components/content/IconTile';
import type { IconName } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  facts: string;
  /** What to do next. */
  advice: string;
}

export function StatusCard({ icon, tone, title, facts, advice, children }: Props): ReactNode {
  return (
    <Card>
      <Stack gap="lg">
        <Stack row>
          <IconTile icon={icon} tone={tone} />
          <Stack grow gap="xxs">
            <Text role="heading" aria-level={2} variant="headline">
              {title}
            </Text>
            <Text variant="detail" color="muted">
              {facts}
            </Text>
          </Stack>
        </Stack>
        {children}
        <Text role="status" color="muted">
          {advice}
        </Text>
      </Stack>
    </Card>
  );
}
