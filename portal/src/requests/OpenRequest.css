.request-heading {
  display: grid;
  gap: 6px;
  padding-block: clamp(4px, 4vh, 32px) 8px;
  text-align: center;
}
