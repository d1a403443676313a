import type { ReadonlySignal } from '@preact/signals';
import type { JSX } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import { items as text } from '#words/items';
import type { Section } from './arrange';

interface Props {
  sections: Section[];
  current: ReadonlySignal<number>;
  onPick: (index: number) => void;
}

export function SectionLinks({ sections, current: { value }, onPick }: Props): JSX.Element {
  const ref = useRef<HTMLElement>(null);

  useEffect(() => {
    const nav = ref.current;
    const link = nav?.querySelector<HTMLElement>('[aria-current=true]');
    if (link) nav?.scrollTo({ left: link.offsetLeft - (nav.clientWidth - link.clientWidth) / 2 });
  }, [value]);

  return (
    <nav ref={ref} class="toolbar-sections" aria-label={text.sections}>
      {sections.map(
        ({ name }, index) =>
          name && (
            <button
              key={index}
              type="button"
              aria-current={index === value}
              onClick={() => onPick(index)}
            >
              <bdi class="two-lines">{name}</bdi>
            </button>
          ),
      )}
    </nav>
  );
}
