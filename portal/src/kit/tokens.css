/* A gallery's theme overrides the colours and the title face on the root element. */
:root {
  color-scheme: light;
  --darkness: 0;
  --page: #f4f1ec;
  --card: #fff;
  --text: #201d1a;
  --muted: #57524b;
  --accent: #1d4e89;
  --on-accent: #fff;
  --heart: #c42853;
  --success: #1b7046;
  --warning: #8f5400;
  --danger: #b92b2b;

  --hairline: color-mix(in srgb, var(--text) 12%, transparent);
  --outline: color-mix(in srgb, var(--text) 28%, transparent);
  --wash: color-mix(in srgb, var(--text) 6%, transparent);
  --glass: color-mix(in srgb, var(--page) 92%, transparent);
  --scrim: rgb(10 9 8 / 55%);
  --shadow: 0 1px 2px rgb(0 0 0 / 8%), 0 12px 36px rgb(0 0 0 / 18%);

  --body-face: 'Inter Variable', system-ui, sans-serif;
  --title-face: var(--body-face);
  --title-weight: 700;
  --title-spacing: -0.02em;
  --title-scale: 1;
  --type-title: 1.875rem;
  --type-section: 1.25rem;
  --type-body: 1.0625rem;
  --type-row: 0.9375rem;
  --type-detail: 0.8125rem;

  --radius-print: 8px;
  --radius-thumbnail: 10px;
  --radius-tile: 12px;
  --radius-button: 14px;
  --radius-card: 24px;
  --radius-sheet: 28px;
  --radius-pill: 999px;

  --target: 44px;
  --gutter: clamp(16px, 3vw, 40px);
  --content-width: 1760px;
  --spring: cubic-bezier(0.2, 0.9, 0.25, 1);
  --layer-sticky: 10;
  --layer-floating: 20;
  --layer-toast: 30;
  /* A bar that sticks to the top of every page sets this, and what else sticks makes room. */
  --banner-height: 0px;
}

@media (prefers-color-scheme: dark) {
  :root:not([data-scheme]) {
    color-scheme: dark;
    --darkness: 1;
    --page: #0d0d0f;
    --card: #1b1b1f;
    --text: #eceae6;
    --muted: #b9b4ac;
    --accent: #8dbbf0;
    --on-accent: #0b1b2e;
    --heart: #ff7396;
    --success: #5ccb8f;
    --warning: #f0b04a;
    --danger: #ff7a70;
  }
}

:root[data-scheme='dark'] {
  color-scheme: dark;
  --darkness: 1;
  --heart: #ff7396;
  --success: #5ccb8f;
  --warning: #f0b04a;
  --danger: #ff9a92;
}

/* Inter weighs as much as two thumbnails, so a gallery does without it until its pictures are in. */
:root.awaits-pictures {
  --body-face: system-ui, sans-serif;
}
