body {
  margin: 0;
  overflow: hidden;
  font-family: system-ui, sans-serif;
  -webkit-tap-highlight-color: transparent;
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

button.placed {
  cursor: move;
  touch-action: none;
}

.placed-optional {
  border-style: dashed;
}

.placed[aria-pressed='true'] {
  z-index: 1;
  outline: 3px solid color-mix(in srgb, currentColor 28%, transparent);
}

/* A thumb's reach around a field, however small it is drawn. */
.placed::before {
  content: '';
  position: absolute;
  inset: min(0px, calc(50% - 16px));
}

.placed-caption {
  display: block;
  overflow: hidden;
  white-space: nowrap;
  text-overflow: ellipsis;
}

.placed-corner {
  position: absolute;
  top: calc(100% - 8px);
  left: calc(100% - 8px);
  width: 44px;
  height: 44px;
  cursor: nwse-resize;
}

.placed-corner::after {
  content: '';
  position: absolute;
  top: 2px;
  left: 2px;
  width: 12px;
  height: 12px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: currentColor;
  box-shadow: 0 1px 3px rgb(0 0 0 / 35%);
}
