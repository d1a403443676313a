.button,
.icon-button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-width: var(--target);
  min-height: var(--target);
  border-radius: var(--radius-pill);
  user-select: none;
  transition:
    scale 0.2s var(--spring),
    background-color 0.15s,
    opacity 0.15s;

  &:active {
    scale: 0.97;
    opacity: 0.8;
  }

  &:disabled {
    cursor: default;
    opacity: 0.45;
    scale: 1;
  }
}

.icon-button {
  flex: none;
}

.button {
  gap: 8px;
  padding: 8px 20px;
  font-size: var(--type-row);
  font-weight: 600;
  line-height: 1.2;
  text-decoration: none;
}

.button-wide {
  width: 100%;
  min-height: 52px;
  border-radius: var(--radius-button);
  font-size: var(--type-body);
}

.button-primary {
  background: var(--accent);
  color: var(--on-accent);
}

.button-secondary,
.button-danger {
  background: var(--card);
  box-shadow: inset 0 0 0 1px var(--hairline);
  color: var(--text);
}

.button-danger {
  color: var(--danger);
}

.button-plain {
  padding-inline: 12px;
  color: var(--accent);
}

@media (hover: hover) {
  .button-primary:enabled:hover {
    background: color-mix(in srgb, var(--accent) 86%, var(--text));
  }

  :where(.button-secondary, .button-danger):where(:enabled):hover {
    box-shadow: inset 0 0 0 1px var(--outline);
  }

  :where(.button-plain, .icon-button):where(:enabled):hover {
    background: color-mix(in srgb, currentcolor 8%, transparent);
  }
}
