import type { ReactNode } from 'react';
import type { ChoiceProps } from '../controls/Chips';
import { Menu } from '../controls/Menu';
import { Icon } from '../Icon';
import { SettingRow, type SettingProps } from './SettingRow';

type Props<Value> = Omit<SettingProps, 'disabled'> & ChoiceProps<Value>;

/** A setting whose values open in a menu. */
export function ChoiceRow<Value>({
  options,
  value,
  onChange,
  ...setting
}: Props<Value>): ReactNode {
  const chosen = options.find((option) => option.value === value)?.label;
  const items = options.map((option) => ({
    label: option.label,
    checked: option.value === value,
    onSelect: () => onChange(option.value),
  }));
  return (
    <Menu label={chosen ? `${setting.label}, ${chosen}` : setting.label} items={items}>
      <SettingRow
        {...setting}
        value={chosen}
        trailing={<Icon name="chevron-expand" size={16} color="faint" />}
      />
    </Menu>
  );
}
