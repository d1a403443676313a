*,
::before,
::after {
  box-sizing: border-box;
}

html {
  background: var(--page);
  color: var(--text);
  font-family: var(--body-face);
  line-height: 1.45;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  text-size-adjust: 100%;
}

body,
h1,
h2,
h3,
p,
figure {
  margin: 0;
}

h1,
h2,
h3,
p {
  overflow-wrap: anywhere;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

a {
  color: var(--accent);
}

/* Every dialog fills the window and draws its own backdrop. */
dialog {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0;
  padding: 0;
  overflow: clip;
  border: 0;
  outline: 0;
  background: none;

  &::backdrop {
    background: none;
  }
}

html:has(dialog[open]) {
  padding-right: var(--scrollbar-width);
  overflow: hidden;
}

:where(:not(dialog)):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.title,
.heading {
  font-family: var(--title-face);
  font-weight: var(--title-weight);
  letter-spacing: var(--title-spacing);
  line-height: 1.18;
}

.title {
  font-size: calc(var(--type-title) * var(--title-scale));
  text-wrap: balance;
}

.heading {
  font-size: calc(var(--type-section) * var(--title-scale));
}

.muted {
  color: var(--muted);
}

.detail {
  color: var(--muted);
  font-size: var(--type-detail);
}

.eyebrow {
  font-size: var(--type-detail);
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.wrapping,
.two-lines {
  min-width: 0;
  overflow-wrap: anywhere;
}

/* For a name in a place whose height is fixed. */
.two-lines {
  display: -webkit-box;
  overflow: hidden;
  line-height: 1.3;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 8px;
}

.card {
  padding: clamp(20px, 4vw, 28px);
  border-radius: var(--radius-card);
  background: var(--card);
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--target);
  height: var(--target);
  border-radius: var(--radius-tile);
}

.tinted {
  background: color-mix(in srgb, var(--tone) 12%, transparent);
  color: var(--tone);
}

.glass {
  background: var(--glass);
  backdrop-filter: blur(20px) saturate(1.4);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 16px;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after,
  ::backdrop {
    animation-duration: 0s !important;
    transition-duration: 0s !important;
  }
}
