import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/content/IconTile';
import { ButtonFace } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/rows/Row';
import { Text } from '../../../components/Text';
import { formatAgo, joinFacts } from '../../../locales/format';
import { size, useIsWide, type Tone } from '../../../theme';

export const ShownNeedContext = createContext<{ since?: number; dismiss(): void } | null>(null);

interface Props {
  icon: IconName;
  tone?: Tone;
  /** In place of the icon. */
  picture?: ReactNode;
  title: string;
  detail?: string;
  /** Its words give a date of their own, so how long it has waited is left out. */
  isDated?: boolean;
  /** What pressing the row does. */
  action: { label: string; onPress(): void };
}

export function NeedRow({ icon, tone, picture, title, detail, isDated, action }: Props): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'needs' });
  const isWide = useIsWide();
  const need = use(ShownNeedContext);
  const facts = joinFacts(detail, !isDated && need?.since && formatAgo(need.since));
  return (
    <Row
      title={title}
      leading={picture ?? <IconTile icon={icon} tone={tone} size={size.touch} />}
      subtitle={isWide ? facts : undefined}
      trailing={isWide && <ButtonFace small variant="secondary" label={action.label} />}
      onPress={action.onPress}
      action={
        need && (
          <IconButton icon="close" color="faint" label={t('dismiss')} onPress={need.dismiss} />
        )
      }
    >
      {!isWide && (
        <Text variant="detail" color="faint" numberOfLines={4}>
          <Text variant="label" color="accent">
            {action.label}
          </Text>
          {facts && ` · ${facts}`}
        </Text>
      )}
    </Row>
  );
}
