.desk {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  height: calc(100dvh - var(--banner-height));
}

.desk-header,
.desk-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  padding-inline: max(16px, 50% - 410px);
  background: var(--card);
}

.desk-header {
  padding-block: max(10px, env(safe-area-inset-top)) 10px;
  border-bottom: 1px solid var(--hairline);

  .brand {
    flex-basis: 100%;
    margin-bottom: 4px;
  }
}

.desk-title {
  flex: 1;
  min-width: 0;

  h1 {
    font-size: var(--type-body);
    font-weight: 650;
    letter-spacing: -0.01em;
    text-align: left;
  }
}

.desk-pages {
  position: relative;
}

.desk-bar {
  padding-block: 12px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--hairline);

  .checkbox-labels {
    flex-basis: 100%;
    margin-block: -8px 4px;
  }

  p {
    flex: 1;
    color: var(--muted);
    font-size: var(--type-detail);
    font-weight: 500;
    line-height: 1.25;
  }

  .button-primary {
    min-width: 112px;
  }
}

/* Other languages' buttons leave the status no room beside them. */
@media (width < 420px) {
  .desk-bar:not(:lang(en)) {
    p {
      flex-basis: 100%;
      margin-bottom: 8px;
    }

    .button-primary {
      flex: 1;
    }
  }
}
