.page {
  display: flex;
  flex-direction: column;
  min-height: calc(100dvh - var(--banner-height));
}

.page-header {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 80px;
  padding: env(safe-area-inset-top) var(--gutter) 0;
}

.page-product {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: var(--type-body);
  font-weight: 650;
  letter-spacing: -0.01em;
}

.page-main {
  flex: 1;
  width: min(100% - 2 * var(--gutter), var(--page-width));
  margin-inline: auto;
  padding-top: 8px;
}

.page-narrow {
  --page-width: 420px;
}

.page-medium {
  --page-width: 640px;
}

.page-wide {
  --page-width: 960px;
}

.page-full {
  --page-width: var(--content-width);
}

.page-bleed {
  gap: 0;
  width: 100%;
}

.page-footer {
  padding: 40px var(--gutter) max(28px, env(safe-area-inset-bottom));
  text-align: center;

  .icon {
    margin-inline-end: 2px;
    vertical-align: -1px;
  }
}
