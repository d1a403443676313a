.cover {
  --cover-title: clamp(2.25rem, 5vw, 4.25rem);

  display: grid;
  grid-template-columns: minmax(0, 1fr);

  h1 {
    max-width: 18em;
    font-size: calc(var(--cover-title) * var(--title-scale));
    line-height: 1.08;
  }

  .cover-long {
    --cover-title: clamp(1.5rem, 3.2vw, 2.75rem);
  }

  .eyebrow {
    color: var(--muted);
  }
}

.cover-picture {
  position: relative;
  min-height: clamp(240px, 36svh, 480px);
}

.cover-words {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: clamp(28px, 4vw, 48px) var(--gutter) clamp(16px, 2vw, 28px);
  text-align: center;

  .brand {
    margin-block: -10px 2px;
  }
}

.cover-over {
  --darkness: 1;

  min-height: clamp(320px, 48svh, 520px);
  color: #fff;

  > * {
    grid-area: 1 / 1;
  }

  .cover-words {
    justify-content: end;
    padding-block: max(20px, env(safe-area-inset-top)) clamp(32px, 4vw, 48px);
    /* Both shades tail off, since an even one leaves a visible edge across a sky. */
    background:
      var(--top-shade, none),
      linear-gradient(
        rgb(0 0 0 / 8%) 30%,
        rgb(0 0 0 / 11%) 42%,
        rgb(0 0 0 / 19%) 53%,
        rgb(0 0 0 / 32%) 64%,
        rgb(0 0 0 / 47%) 76%,
        rgb(0 0 0 / 58%) 88%,
        rgb(0 0 0 / 64%)
      );
    text-shadow: 0 1px 16px rgb(0 0 0 / 35%);

    &:has(.brand) {
      --top-shade: linear-gradient(
        rgb(0 0 0 / 52%),
        rgb(0 0 0 / 42%) 44px,
        rgb(0 0 0 / 22%) 92px,
        rgb(0 0 0 / 9%) 136px,
        rgb(0 0 0 / 2%) 180px,
        transparent 220px
      );
    }
  }

  .brand {
    margin-block: 0 auto;
  }

  .eyebrow {
    color: inherit;
  }
}

@media (width >= 800px) {
  .cover-picture {
    min-height: clamp(300px, 44svh, 680px);
  }

  .cover-over {
    min-height: clamp(340px, 54svh, 820px);
  }

  .cover-masthead .cover-words {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: last baseline;
    gap: 0 40px;
    padding-block: 36px 16px;
    padding-inline: var(--inset);
    text-align: start;

    .brand {
      grid-column: 1 / -1;
      justify-content: start;
    }
  }

  .cover-mounted .cover-picture {
    margin: var(--gutter) var(--gutter) 0;
    outline: 1px solid var(--accent);
    outline-offset: 10px;
  }

  .cover-beside,
  .cover-mirrored {
    --cover-title: clamp(2.25rem, 4.4vw, 4.5rem);

    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    min-height: clamp(340px, 56svh, 820px);
    margin-bottom: 12px;

    .cover-words {
      gap: 20px;
      padding: 48px 4vw;
    }
  }

  .cover-mirrored {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);

    .cover-picture {
      order: 1;
      margin: var(--gutter) var(--gutter) 0 0;
      border-radius: var(--radius-print);
    }
  }
}
