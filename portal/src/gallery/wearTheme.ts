import '@fontsource/cormorant-garamond/500.css';
import '@fontsource/dm-serif-display/400.css';
import '@fontsource/fraunces/400.css';
import '@fontsource/jost/400.css';
import '@fontsource/libre-caslon-text/400.css';
import '@fontsource/space-grotesk/500.css';
import type { GalleryTheme } from '@glassine/core/rules/galleryThemes';
import './themes.css';

/** Dresses the whole document, dialogs and the browser's own bars included, until undone. */
export function wearTheme(theme: GalleryTheme): () => void {
  const { name, dark, page, text, muted, accent, titleFace } = theme;
  const { style, dataset } = document.documentElement;
  const tokens = Object.entries({ page, text, muted, accent, 'theme-face': `'${titleFace}'` });
  const barColour = Object.assign(document.createElement('meta'), {
    name: 'theme-color',
    content: page,
  });

  for (const [token, value] of tokens) style.setProperty(`--${token}`, value);
  Object.assign(dataset, { theme: name, scheme: dark ? 'dark' : 'light' });
  document.head.append(barColour);

  return () => {
    for (const [token] of tokens) style.removeProperty(`--${token}`);
    delete dataset.theme;
    delete dataset.scheme;
    barColour.remove();
  };
}
