.pdf,
.pdf-scroller,
.pdf-picture,
.pdf-text {
  position: absolute;
  inset: 0;
}

.pdf-scroller {
  overflow: auto;
  overscroll-behavior: contain;
  scrollbar-gutter: stable both-edges;
  scrollbar-width: thin;
  scrollbar-color: #8a857d transparent;
  touch-action: pan-x pan-y;
  outline-offset: -2px;
}

.pdf-column {
  display: grid;
  gap: 12px;
  width: max-content;
  margin-inline: auto;
  padding-block: calc(var(--pdf-top, 0px) + 12px) calc(var(--pdf-bottom, 0px) + 68px);
}

/* Paper is white in every theme. */
.pdf-page,
.pdf-blank {
  position: relative;
  border-radius: 4px;
  background: #fff;
  color: #6f685f;
  color-scheme: light;
  box-shadow:
    0 1px 3px rgb(32 29 26 / 12%),
    0 8px 24px rgb(32 29 26 / 10%);
}

.pdf-blank,
.pdf-picture {
  display: grid;
  place-items: center;
  font-size: 15px;
  text-align: center;
}

.pdf-blank {
  box-sizing: border-box;
  height: 60vh;
  padding: 24px;
}

.pdf-picture,
.pdf-picture canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
}

.pdf-picture:not(:has(canvas)) {
  box-sizing: border-box;
  padding: 8%;
  text-wrap: balance;
}

/* These rules, and the variables in them, are what pdf.js's text layer expects. */
.pdf-text {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  --min-font-size: 1;
  overflow: clip;
  line-height: 1;
  letter-spacing: normal;
  text-align: initial;
  text-size-adjust: none;
  forced-color-adjust: none;
  transform-origin: 0 0;
}

.pdf-text :is(span, br) {
  position: absolute;
  color: transparent;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height, 0px));
  white-space: pre;
  cursor: text;
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
    scale(calc(1 / var(--min-font-size)));
  transform-origin: 0 0;
}

.pdf-text ::selection {
  background: rgb(29 78 137 / 25%);
  color: transparent;
}

.pdf-text[data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}

.pdf-text[data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}

.pdf-text[data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}

.pdf-value {
  position: absolute;
  overflow: clip;
  color: transparent;
  pointer-events: none;
  forced-color-adjust: none;
}

.pdf-value-drawn {
  overflow: visible;
  background: #fff;
  color: #000;
  font-size: calc(var(--total-scale-factor) * var(--box-height));
  line-height: 1;
  white-space: nowrap;
}

.pdf-answer {
  position: absolute;
  display: flex;
  align-items: center;
  overflow: hidden;
  color: #201d1a;
  font:
    calc(var(--total-scale-factor) * var(--points, 11) * 1px) / 1.2 Helvetica,
    Arial,
    sans-serif;
}

.pdf-answer-box {
  box-shadow: inset 0 0 0 1px;
  color: #1d4e89;
}

.pdf-answer-box .icon {
  width: 100% !important;
  height: 100% !important;
}

.pdf-touch-area {
  position: absolute;
  cursor: pointer;
}

.pdf-touch-area::before {
  content: '';
  position: absolute;
  inset: min(0px, calc(50% - 22px));
}

/* It stays in view when a zoomed page is scrolled sideways. */
.pdf-below {
  position: sticky;
  left: 12px;
}

.pdf-below:empty,
.hiddenCanvasElement {
  display: none;
}

.pdf-controls {
  position: absolute;
  right: 16px;
  bottom: calc(var(--pdf-bottom, 0px) + 12px);
  z-index: 2;
  display: flex;
  align-items: center;
  border-radius: 22px;
  background: rgb(32 29 26 / 88%);
  box-shadow: 0 0 0 1px rgb(255 255 255 / 16%);
  color: #fff;
  font-size: 13px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  user-select: none;
}

.pdf-position {
  padding: 0 12px 0 16px;
  border-right: 1px solid rgb(255 255 255 / 30%);
}

.pdf-controls button {
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 20px;
  font-weight: 400;
  text-align: center;
  cursor: pointer;
  touch-action: manipulation;
}

.pdf-controls button:active {
  background: rgb(255 255 255 / 18%);
}

.pdf-controls button[aria-disabled='true'] {
  opacity: 0.4;
  cursor: default;
}
