:root[data-theme] {
  --card: var(--page);
  --on-accent: var(--page);
  --title-face: var(--theme-face), Georgia, serif;
  --title-weight: 400;
  --title-spacing: 0;
  --type-section: 1.4375rem;
  --radius-print: 4px;
}

:root[data-theme][data-scheme='dark'] {
  --card: color-mix(in srgb, var(--page) 94%, #fff);
}

:root[data-theme='paper'] {
  --title-weight: 500;
  --title-scale: 1.2;
}

:root[data-theme='studio'] {
  --title-face: var(--theme-face), var(--body-face);
  --title-weight: 500;
  --title-spacing: -0.03em;
  --radius-print: 0px;
}

:root[data-theme='darkroom'] {
  --title-face: var(--theme-face), var(--body-face);
}

:root[data-theme='blush'] {
  --title-scale: 1.06;
  --radius-print: 10px;
}

:root[data-theme='cyanotype'] {
  --title-scale: 0.94;
  --radius-print: 2px;
}

:root[data-theme='sage'] {
  --title-spacing: -0.015em;
  --radius-print: 6px;
}
