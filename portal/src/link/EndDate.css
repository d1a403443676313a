.end-date {
  width: fit-content;
  padding: 7px 16px;
  border-radius: 18px;
  background: color-mix(in srgb, var(--warning) 18%, transparent);
  font-size: var(--type-row);
  font-weight: 500;
}
