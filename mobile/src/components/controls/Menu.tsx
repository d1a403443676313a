import type { ReactNode } from 'react';
import type { MenuProps } from '../../services/types/views';
import { useServices } from '../../services/useServices';
import { IconFace, type IconFaceProps } from './IconButton';

export function Menu(props: MenuProps): ReactNode {
  const { views } = useServices();
  return <views.Menu {...props} />;
}

type MenuButtonProps = Pick<MenuProps, 'label' | 'items'> & Partial<IconFaceProps>;

export function MenuButton({
  label,
  items,
  icon = 'ellipsis-horizontal',
  ...face
}: MenuButtonProps): ReactNode {
  return (
    <Menu label={label} items={items}>
      <IconFace icon={icon} {...face} />
    </Menu>
  );
}
