import type { PausedLink } from '@glassine/core/api/contracts/restoring';
import type { Link } from '@glassine/core/api/contracts/sharing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/content/IconTile';
import { Row } from '../../components/rows/Row';
import type { RowFrameProps } from '../../components/rows/RowFrame';
import { formatDate, joinFacts } from '../../locales/format';
import { useLinkTarget } from '../../state/sharing/useLinkTarget';
import { useRow } from '../../state/workspaces/useRows';
import { size } from '../../theme';
import { linkLabel } from '../sharing/describeRights';
import { TargetPicture } from '../sharing/TargetPicture';

interface Props<Shown = PausedLink> extends RowFrameProps {
  link: Shown;
  trailing: ReactNode;
}

const factsOf = ({ firstRecipient, createdAt }: PausedLink): string =>
  joinFacts(firstRecipient, formatDate(createdAt));

function DeliveryRow({ link, ...frame }: Props<PausedLink & Pick<Link, 'targetType'>>): ReactNode {
  const { title, item } = useLinkTarget(link);
  const row = useRow('links', link.id);
  return (
    <Row
      {...frame}
      title={title}
      subtitle={joinFacts(row && linkLabel(row), factsOf(link))}
      leading={<TargetPicture item={item} />}
    />
  );
}

export function PausedLinkRow({ link, ...frame }: Props): ReactNode {
  const { t } = useTranslation('restoring');
  const { targetType, firstTargetId } = link;
  const request = useRow(targetType === 'request' ? 'requests' : 'signatures', firstTargetId);
  if (targetType !== 'request' && targetType !== 'signature') {
    return <DeliveryRow {...frame} link={{ ...link, targetType }} />;
  }
  const icon = targetType === 'request' ? 'download-outline' : 'create-outline';
  return (
    <Row
      {...frame}
      title={request?.title ?? t(targetType)}
      subtitle={joinFacts(request && t(targetType), factsOf(link))}
      leading={<IconTile icon={icon} size={size.touch} />}
    />
  );
}
