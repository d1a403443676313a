/* Fields lie on white paper, so they keep the light colours in the dark too. */
.sign-field {
  position: absolute;
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: 3px;
  outline: 1.5px solid var(--paper-ink);
  outline-offset: 0;
  background: #e4ecf7;
  color: var(--paper-ink);
  font-size: max(9px, var(--total-scale-factor) * 11px);
  font-weight: 600;
  line-height: 1.2;
  transition: box-shadow 0.2s;

  span {
    max-height: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .icon {
    width: 100% !important;
    height: 100% !important;
  }

  &:active {
    opacity: 0.7;
  }

  &:focus-visible,
  &[aria-current='true'] {
    z-index: 1;
    box-shadow: 0 0 0 6px rgb(240 176 74 / 75%);
  }
}

.sign-fields .pdf-touch-area {
  touch-action: manipulation;
}

.sign-field-date {
  pointer-events: none;
}

.sign-field-optional {
  outline-style: dashed;
}

.sign-field-filled {
  justify-content: start;
  outline: 1px solid rgb(29 78 137 / 25%);
  background: rgb(29 78 137 / 4%);
  font:
    calc(var(--total-scale-factor) * var(--points, 11) * 1px) / 1.2 Helvetica,
    Arial,
    sans-serif;
  text-align: start;

  span {
    white-space: normal;
  }

  &:is(.sign-field-name, .sign-field-date, .sign-field-text) {
    color: #201d1a;
  }
}
