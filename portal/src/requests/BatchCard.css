.batch.card {
  padding: 0;
  font-size: var(--type-row);
  animation: rise 0.3s var(--spring);

  h2 {
    font-size: var(--type-body);
    font-weight: 600;
  }

  ul {
    margin: 0;
    padding: 0;
    list-style: none;
  }

  li {
    padding-block: 10px;
    border-top: 1px solid var(--hairline);

    .icon-tile {
      background: var(--wash);
      object-fit: cover;
    }

    .icon-button {
      margin-inline: -10px;
      color: var(--muted);
    }
  }

  .progress {
    margin-block: 6px;
  }

  [data-status='stalled'] .detail {
    color: var(--warning);
  }

  [data-status='blocked'] .detail {
    color: var(--danger);
  }
}

.batch-line {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
}

.batch-words {
  flex: 1;
  min-width: 0;
}

.batch-tick {
  display: flex;
  color: var(--success);
}

.batch-foot {
  min-height: var(--target);
  padding: 6px;
  border-top: 1px solid var(--hairline);
}
