/* Yellow edged with black shows on any photograph, under any theme. */
.pins,
.pin {
  --ink: #ffd43b;
  --on-ink: #201d1a;
}

.pins,
.pins svg,
.mark-surface {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.pins {
  pointer-events: none;

  polyline {
    fill: none;
    stroke-linecap: round;
    stroke-linejoin: round;
    vector-effect: non-scaling-stroke;
  }

  .pin {
    position: absolute;
    box-shadow:
      0 0 0 1.5px var(--on-ink),
      0 2px 6px rgb(0 0 0 / 35%);
    translate: -50% -50%;
    transition: scale 0.2s var(--spring);
  }

  button {
    pointer-events: auto;

    &::after {
      position: absolute;
      inset: -10px;
      content: '';
    }
  }

  .pin-lit,
  button:is(:hover, :active) {
    z-index: 1;
    scale: 1.3;
  }
}

.pin-outline {
  opacity: 0.55;
  stroke: var(--on-ink);
  stroke-width: 5.5px;
}

.pin-stroke {
  stroke: var(--ink);
  stroke-width: 3px;
}

.pin {
  display: inline-grid;
  place-items: center;
  min-width: 24px;
  height: 24px;
  border-radius: var(--radius-pill);
  background: var(--ink);
  color: var(--on-ink);
  font-size: 13px;
  font-weight: 700;
  line-height: 1;
}

.mark-surface {
  z-index: 2;
  outline-offset: -2px;
  cursor: crosshair;
  touch-action: none;
}

.lightbox:has(.mark-surface) .lightbox-controls {
  visibility: hidden;
}
