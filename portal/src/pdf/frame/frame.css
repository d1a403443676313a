body {
  margin: 0;
  overflow: hidden;
  font-family: var(--body-face, system-ui, sans-serif);
  -webkit-tap-highlight-color: transparent;
}

/* Selected text offers Share and Search, which would lead a signer into the owner's other apps. */
.desk,
.desk .dialog {
  user-select: none;
}

.desk input {
  user-select: text;
}

/* The margins hold the sheet's shadow. */
.cover {
  position: absolute;
  inset: 12px 28px 28px;
  display: grid;
  place-content: center;
}

.cover .pdf-page {
  border-radius: 6px;
}

.placed {
  position: absolute;
  display: grid;
  align-content: center;
  box-sizing: border-box;
  padding: 0;
  border: 1.5px solid;
  border-radius: 4px;
  background: color-mix(in srgb, currentColor 10%, rgb(255 255 255 / 88%));
  font:
    600 clamp(9px, calc(var(--total-scale-factor) * 11px), 16px) / 1.1 system-ui,
    sans-serif;
  text-align: center;
  user-select: none;
}

.placed-fields :is(.placed, .pdf-touch-area) {
  cursor: move;
  touch-action: none;
}

.placed-optional {
  border-style: dashed;
}

.placed[aria-pressed='true'] {
  z-index: 1;
}

.placed-caption {
  display: block;
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}

/* It stands off from a narrow field, which keeps the handle away from a finger that means to move it. */
.placed-ring {
  position: absolute;
  inset: 0;
  /* A margin's percentage is of the width on all four sides. */
  margin: min(-1.5px, calc(50% - 20px));
  border-radius: inherit;
  outline: 3px solid color-mix(in srgb, currentColor 28%, transparent);
  pointer-events: none;
}

.placed-corner {
  position: absolute;
  top: calc(100% - 6px);
  left: calc(100% - 6px);
  width: 12px;
  height: 12px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: currentColor;
  box-shadow: 0 1px 3px rgb(0 0 0 / 35%);
  cursor: nwse-resize;
  pointer-events: auto;
}

.placed-corner::before {
  content: '';
  position: absolute;
  inset: -4px -28px -28px -4px;
}
