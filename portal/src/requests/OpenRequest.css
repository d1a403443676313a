.request-heading {
  display: grid;
  gap: 6px;
  padding-block: clamp(4px, 4vh, 32px) 8px;
  text-align: center;
}

.request-instructions {
  padding: 16px 20px;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
