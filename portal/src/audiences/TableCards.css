.table-cards {
  display: grid;
  grid-template-columns: minmax(0, 90mm);
  justify-content: center;
  gap: 24px;
  padding: 32px 16px;

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
  }

  .button {
    flex: none;
  }
}

/* Ink on paper under every theme. Four fit on A4 and on US Letter. */
.table-card {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 3mm;
  height: 122mm;
  padding: 8mm;
  overflow: hidden;
  background: #fff;
  color: #201d1a;
  font-size: 11pt;
  overflow-wrap: anywhere;
  text-align: center;

  .title {
    font-size: calc(22pt * var(--title-scale));
  }

  .table-card-long {
    overflow: hidden;
    font-size: calc(13pt * var(--title-scale));
  }

  .eyebrow {
    color: #57524b;
    font-size: 8pt;
  }

  .qr-code {
    flex: none;
    width: 52mm;
  }
}

@media screen {
  .table-card {
    box-shadow: var(--shadow);
  }

  .table-card + .table-card {
    display: none;
  }
}

@media print {
  :root:has(.table-cards),
  :root:has(.table-cards) body {
    min-height: 0;
    background: #fff;
    color-scheme: light;
  }

  .table-cards {
    grid-template-columns: repeat(2, 90mm);
    gap: 0;
    padding: 0;
  }

  .table-cards header,
  body .preview-bar {
    display: none;
  }

  .table-card {
    border: 0.1mm dashed #b9b4ac;
    break-inside: avoid;
  }
}
