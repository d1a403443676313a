import { ellipsisHorizontal } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import './Menu.css';
import { useWindowEvent } from './useWindowEvent';

export interface MenuItem {
  icon: string;
  label: string;
  run: () => void;
}

interface ListProps {
  items: MenuItem[];
  opener: HTMLElement;
  onClose: () => void;
}

function MenuList({ items, opener, onClose }: ListProps): JSX.Element {
  const list = useRef<HTMLUListElement>(null);
  useLayoutEffect(() => void list.current?.scrollIntoView({ block: 'nearest' }), []);

  function closeIfOutside({ target }: Event): void {
    if (![list.current, opener].some((part) => part?.contains(target as Node))) onClose();
  }

  /** The focus goes back first, so that a dialog which an item opens returns it there too. */
  function leave(then?: () => void): void {
    opener.focus();
    onClose();
    then?.();
  }

  useWindowEvent('pointerdown', closeIfOutside);
  useWindowEvent('focusin', closeIfOutside);
  useWindowEvent('keydown', ({ key }) => key === 'Escape' && leave());

  return (
    <ul ref={list} class="menu">
      {items.map(({ icon, label, run }) => (
        <li key={label}>
          <button type="button" onClick={() => leave(run)}>
            {label}
            <Icon icon={icon} />
          </button>
        </li>
      ))}
    </ul>
  );
}

/** A button whose items drop down from the end of the bar that it is in. */
export function Menu({ label, items }: { label: string; items: MenuItem[] }): JSX.Element {
  const [opener, setOpener] = useState<HTMLElement | null>(null);
  return (
    <>
      <IconButton
        class="more-button"
        icon={ellipsisHorizontal}
        label={label}
        aria-expanded={Boolean(opener)}
        onClick={({ currentTarget }) => setOpener(opener ? null : currentTarget)}
      />
      {opener && <MenuList items={items} opener={opener} onClose={() => setOpener(null)} />}
    </>
  );
}
