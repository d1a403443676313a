import type { ExpiryWarning } from '@glassine/core/sharing/expiry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, joinFacts } from '../../../locales/format';
import type { SentLink } from '../../../state/sharing/useLinks';
import { useLinkTarget } from '../../../state/sharing/useLinkTarget';
import { useExtendLink } from '../../sharing/useExtend';
import { NeedRow } from './NeedRow';

interface Props {
  link: SentLink;
  warning: ExpiryWarning;
}

export function ExpiryNeedRow({ link, warning: { reason, expiresAt } }: Props): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'needs.expiry' });
  const { title } = useLinkTarget(link);
  const extend = useExtendLink(link);
  const isAsked = reason === 'moreTimeAsked';
  const date = formatDate(expiresAt);
  const fact = isAsked ? t('expired', { date }) : link.rights.downloads !== 'none' && t('unused');
  return (
    <NeedRow
      isDated
      tone="warning"
      icon={isAsked ? 'hourglass-outline' : 'time-outline'}
      title={t(reason, { title, date })}
      detail={joinFacts(fact, link.name)}
      action={{ label: t('extend'), onPress: extend }}
    />
  );
}
