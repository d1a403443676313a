.lightbox[open] {
  display: flex;
  flex-direction: column;
  color: var(--text);
}

/* Photographs are seen against near black, whatever the gallery's theme. */
.lightbox-main {
  --page: #0a0a0b;
  --card: #1b1b1f;
  --text: #fff;
  --muted: #c4c0b9;
  --accent: #fff;
  --on-accent: #0a0a0b;
  --heart: #ff7396;
  --danger: #ff9a92;
  --hairline: rgb(255 255 255 / 14%);
  --wash: rgb(255 255 255 / 8%);
  --glass: rgb(20 20 22 / 82%);

  position: relative;
  flex: 1;
  min-width: 0;
  min-height: 0;
  color: var(--text);
  color-scheme: dark;
}

.lightbox-stage {
  position: absolute;
  inset: 0;
  isolation: isolate;
  outline: 0;

  .pswp__top-bar {
    display: none;
  }

  /* A player's or a document's own controls stay clear of the two bars. */
  .viewer {
    position: absolute;
    border-top: calc(54px + max(10px, env(safe-area-inset-top))) solid transparent;
    border-bottom: calc(54px + max(10px, env(safe-area-inset-bottom))) solid transparent;
  }

  .pswp {
    --pswp-bg: var(--page);
    --pswp-placeholder-bg: transparent;

    position: absolute;
  }
}

.lightbox-controls {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  font-size: var(--type-row);
  opacity: 0;
  pointer-events: none;
  transition: opacity 0.3s;

  /* A tap on the photograph puts the controls away, and the keyboard brings them back. */
  .lightbox-stage:has(.pswp--ui-visible) + &,
  &:has(:focus-visible) {
    opacity: 1;

    button {
      pointer-events: auto;
    }
  }
}

.lightbox-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  box-sizing: content-box;
  min-height: var(--target);
  padding: 10px max(10px, env(safe-area-inset-right)) 10px max(10px, env(safe-area-inset-left));
  transition: opacity 0.6s;
}

.lightbox-top {
  padding-top: max(10px, env(safe-area-inset-top));
  background: linear-gradient(rgb(10 10 11 / 70%), rgb(10 10 11 / 40%) 60%, transparent);
}

.lightbox-bottom {
  padding-bottom: max(10px, env(safe-area-inset-bottom));
  background: linear-gradient(transparent, rgb(10 10 11 / 40%) 40%, rgb(10 10 11 / 70%));
}

.lightbox-caption {
  display: grid;
  min-width: 0;
  margin: 0 auto 0 12px;

  p {
    font-size: var(--type-detail);
    font-variant-numeric: tabular-nums;
  }
}

.lightbox-position {
  flex: 1;
  font-variant-numeric: tabular-nums;
}

.lightbox-arrows {
  display: flex;
  justify-content: space-between;
  padding-inline: 12px;
  transition: opacity 0.6s;

  button {
    background: var(--glass);
  }

  [aria-disabled='true'] {
    cursor: default;
    opacity: 0.25;
  }
}

/* A thumb swipes a photograph, but a player or a document may take that gesture for itself. */
@media (hover: none) {
  .lightbox-over-photo .lightbox-arrows:not(:has(:focus-visible)) {
    clip-path: inset(50%);
  }
}

/* A document fills a narrow window, so the arrows move off it and into the top bar. */
@media (width < 640px) {
  .lightbox:not(.lightbox-playing) :not(.lightbox-over-photo) > .lightbox-arrows {
    position: absolute;
    top: max(10px, env(safe-area-inset-top));
    right: 46px;
    gap: 4px;

    button {
      background: none;
    }
  }
}

.lightbox-playing {
  .pswp__item[aria-hidden='false'] {
    animation: fade-in 0.9s;
  }

  :is(.lightbox-arrows, .lightbox-bottom):not(:hover, :has(:focus-visible)) {
    opacity: 0;
  }
}

.lightbox-comments {
  display: flex;
  flex: 0 0 58%;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  padding-bottom: env(safe-area-inset-bottom);
  border-radius: var(--radius-card) var(--radius-card) 0 0;
  background: var(--card);
  box-shadow: 0 0 0 var(--radius-card) #0a0a0b;
}

@media (width < 560px) {
  .lightbox:has(.lightbox-comments) {
    .lightbox-top {
      padding-block: env(safe-area-inset-top) 0;
    }

    .lightbox-bottom {
      padding-block: 0;
    }
  }
}

.lightbox-comments-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 10px 10px 2px 20px;
}

@media (width >= 760px), (orientation: landscape) and (width >= 560px) {
  .lightbox[open] {
    flex-direction: row;
  }

  .lightbox-comments {
    flex-basis: min(380px, 50%);
    border-radius: 0;
    box-shadow: none;
  }
}
