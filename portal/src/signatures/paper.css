:root {
  /* The blue that the signed PDF draws in. */
  --paper-ink: #1d4e89;
}

.sign-ink {
  display: block;
  width: 100%;
  height: 100%;
  fill: var(--paper-ink);
}

/* A slip to sign on, which stays light in the dark. */
.sign-paper {
  position: relative;
  overflow: hidden;
  border-radius: var(--radius-button);
  background: #faf8f5;
  box-shadow: inset 0 0 0 1px var(--hairline);
  color: var(--paper-ink);

  .button {
    position: absolute;
    top: 2px;
    right: 2px;
    color: inherit;
    outline-color: currentcolor;
    outline-offset: -2px;
  }
}

.sign-sample {
  height: 112px;
  padding: 22px 92px 22px 20px;
}

.sign-pad {
  height: 176px;

  canvas {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    cursor: crosshair;
  }

  &::before {
    content: '';
    position: absolute;
    inset: auto 20px 44px;
    border-bottom: 1px solid #cfc9c0;
  }
}

.sign-pad-hint {
  position: absolute;
  inset: auto 20px 16px;
  color: #6f685f;
  font-size: var(--type-detail);
}

.sign-typed {
  --size: min(64px, 820px / var(--letters));
  position: absolute;
  inset: auto 24px 30px;
  text-align: left;
  white-space: nowrap;
}

.sign-printed {
  --size: min(36px, 480px / var(--letters));
  bottom: 50px;
}

.sign-methods {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

/* People turn a phone on its side to sign, so the pad stands beside the rest, all of it in view. */
@media (orientation: landscape) and (height < 480px) and (width >= 560px) {
  .dialog[open]:has(.sign-pad) {
    padding: 8px max(8px, env(safe-area-inset-right)) 8px max(8px, env(safe-area-inset-left));

    .dialog-panel {
      max-width: 820px;
    }

    form {
      display: grid;
      grid-template-columns: 232px minmax(0, 1fr);
      gap: 0 20px;

      > * {
        grid-column: 1;
      }

      > * + * {
        margin-top: 12px;
      }
    }

    .sign-pad {
      position: sticky;
      top: 0;
      grid-area: 1 / 2 / span 5;
      height: 208px;
      margin-top: 0;
    }
  }
}
