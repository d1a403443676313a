import type { Layout } from '@glassine/core/rules/galleryThemes';
import { useSignal } from '@preact/signals';
import { playOutline } from 'ionicons/icons';
import type { ComponentChildren, ComponentType, JSX } from 'preact';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'preact/hooks';
import { LightboxHost } from '../lightbox/LightboxHost';
import { openLightbox } from '../lightbox/opening';
import { items as text } from '#words/items';
import { isPhoto } from '../viewer/isPhoto';
import type { Section } from './arrange';
import './FileBrowser.css';
import { FileGrid, type GridHandle } from './FileGrid';
import { SectionLinks } from './SectionLinks';
import type { FileActions } from './Tile';
import { tilePicker } from './tilePicker';
import { ToolButton } from './ToolButton';
import { useCollection } from './useCollection';
import { useRemainingPages } from './useRemainingPages';

const NO_SECTIONS: Section[] = [];

interface Props {
  layout: Layout;
  sections?: Section[];
  /** Shows only these photos, without sections. */
  only?: ReadonlySet<string> | null;
  Actions?: FileActions;
  /** Beside each section's name. */
  SectionAction?: ComponentType<{ section: Section }>;
  /** The two ends of the toolbar. */
  start: ComponentChildren;
  end: ComponentChildren;
  /** Between the toolbar and the files. */
  children?: ComponentChildren;
  empty: ComponentChildren;
}

/** The collection's files under a sticky toolbar, with the lightbox that opens from them. */
export function FileBrowser(props: Props): JSX.Element {
  const { layout, only, Actions, SectionAction } = props;
  const collection = useCollection();
  const root = useRef<HTMLDivElement>(null);
  const toolbar = useRef<HTMLDivElement>(null);
  const grid = useRef<GridHandle>(null);
  const section = useSignal(0);
  useRemainingPages(collection);

  const all = collection.files.value;
  const files = useMemo(
    () => (only ? all.filter(({ photoId }) => only.has(photoId)) : all),
    [all, only],
  );
  const { total, items } = collection.listing.value;
  const awaited = total - items.length;
  const count = only ? Math.min(only.size, files.length + awaited) : files.length + awaited;
  const sections = (!only && props.sections) || NO_SECTIONS;
  const firstPhoto = files.find(isPhoto);
  const isFiltered = Boolean(only);

  const onSection = useCallback((index: number) => void (section.value = index), [section]);
  const getInset = useCallback(() => {
    const bar = toolbar.current;
    return bar ? parseFloat(getComputedStyle(bar).top) + bar.offsetHeight : 0;
  }, []);

  useLayoutEffect(() => {
    if (root.current && root.current.getBoundingClientRect().y < 0) root.current.scrollIntoView();
  }, [isFiltered]);

  return (
    <div ref={root} class="browser">
      <div ref={toolbar} class="toolbar">
        <div class="toolbar-start">{props.start}</div>
        {sections.length > 1 && (
          <SectionLinks
            sections={sections}
            current={section}
            onPick={(index) => grid.current?.showSection(index)}
          />
        )}
        <div class="toolbar-end">
          {firstPhoto && count > 1 && (
            <ToolButton
              class="slideshow-button"
              icon={playOutline}
              label={text.slideshow}
              onClick={() => openLightbox(firstPhoto.photoId, { slideshow: true })}
            />
          )}
          {props.end}
        </div>
      </div>
      <div class="browser-body">
        {props.children}
        {count === 0 && props.empty}
        <FileGrid
          key={isFiltered}
          handle={grid}
          Actions={tilePicker.value ?? Actions}
          {...{ layout, files, count, sections, SectionAction, getInset, onSection }}
        />
      </div>
      <LightboxHost
        lists={[files, all]}
        count={count}
        isComplete={collection.isComplete.value}
        Actions={Actions}
        onShow={(photoId) => grid.current?.showFile(photoId)}
      />
    </div>
  );
}
