/* Reversed, so that a long thread rests at its newest comment. */
.comment-thread {
  display: flex;
  flex: 1 1 auto;
  flex-direction: column-reverse;
  padding: 4px 20px 12px;
  overflow-y: auto;
  outline-offset: -3px;

  > * {
    margin: 0 0 auto;
  }

  ol {
    display: grid;
    gap: 10px;
    margin: 0;
    padding: 0;
    list-style: none;
  }
}

.comment {
  min-width: 0;
  padding: 12px 14px;
  border-radius: var(--radius-button);
  background: var(--wash);

  .pin {
    margin-inline-end: 8px;
  }

  .pin-elsewhere {
    background: var(--hairline);
    color: var(--text);
  }

  bdi {
    margin-inline-end: 8px;
    color: var(--text);
    font-weight: 600;
  }
}

.comment-reply {
  background: color-mix(in srgb, var(--accent) 12%, transparent);
}

.comment-lit {
  box-shadow: inset 0 0 0 1.5px var(--outline);
}

.comment-new {
  margin-inline-end: 8px;
  padding: 2px 7px;
  border-radius: var(--radius-pill);
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.75rem;
  font-weight: 600;
}

.comment-text {
  margin-top: 4px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.comment-actions {
  margin: -6px -10px -12px;

  button {
    min-height: var(--target);
    padding: 0 10px;
    border: 0;
    background: none;
    color: var(--accent);
    font: inherit;
    font-size: var(--type-detail);
    font-weight: 600;
    cursor: pointer;

    &:is(:hover, :active) {
      text-decoration: underline;
    }
  }
}

.comment-composer {
  padding: 10px 20px max(16px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--hairline);
}

.comment-readers {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-bottom: 8px;
}

.mark-keys {
  display: none;
}

.lightbox:has(.mark-surface:focus-visible) {
  .mark-hint {
    display: none;
  }

  .mark-keys {
    display: inline;
  }
}

.button.mark-button {
  gap: 4px;
  margin-inline: -12px auto;
}

.comment-buttons {
  display: flex;
  gap: 8px;
  justify-content: flex-end;
  margin-top: -6px;
}
