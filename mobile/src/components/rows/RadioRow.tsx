import type { ComponentProps, ReactNode } from 'react';
import { Icon } from '../Icon';
import { Row } from './Row';

type Props = ComponentProps<typeof Row> & { chosen: boolean };

/** One of a few choices that each need a line of explanation. Its group has the role `radiogroup`. */
export function RadioRow({ chosen, ...row }: Props): ReactNode {
  const mark = (
    <Icon
      name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
      color={chosen ? 'accent' : 'faint'}
    />
  );
  return <Row role="radio" aria-checked={chosen} leading={mark} {...row} />;
}
