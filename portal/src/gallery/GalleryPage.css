.gallery {
  /* The selection bar floats here. */
  padding-bottom: 72px;

  .end-date {
    margin: 12px auto;
  }

  .toolbar-end {
    position: relative;
  }

  /* Keeps the place of a button that arrives after the photographs. */
  .toolbar-end:not(:has(.more-button))::after {
    width: var(--target);
    content: '';
  }

  /* A filter that leaves few photographs must not make the page jump. */
  .browser {
    min-height: calc(100dvh - 160px);
  }
}

.gallery-note {
  max-width: calc(36em + 2 * var(--gutter));
  margin-inline: auto;
  padding: 4px var(--gutter) 20px;
  color: var(--muted);
  font-size: clamp(var(--type-row), 1.4vw, var(--type-body));
  line-height: 1.6;
  text-align: center;
  white-space: pre-line;
  text-wrap: balance;
}

.cover-over + main .gallery-note {
  padding-top: clamp(24px, 3vw, 36px);
}

@media (width >= 800px) {
  :is(.cover-beside, .cover-mirrored) + main .gallery-note {
    padding-top: 28px;
  }

  .cover-masthead + main .gallery-note {
    margin-inline: var(--inset) 0;
    padding-inline: 0;
    text-align: start;
  }
}

.gallery-expiry {
  margin: 48px var(--gutter) -32px;
  text-align: center;
}
