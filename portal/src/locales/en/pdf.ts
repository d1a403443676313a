export const pdf = {
  opening: 'Opening the document…',
  needsPassword: 'This PDF needs a password. Download it to open it.',
  unreadable: 'This PDF can’t be shown here. Download it to open it.',
  unreadablePage: 'This page can’t be shown. Download the document to read it.',
  page: (number: number) => `Page ${number}`,
  position: (number: number, count: number) => `${number} of ${count}`,
  box: (ticked: boolean, label?: string) =>
    `${label || 'Checkbox'}: ${ticked ? 'ticked' : 'not ticked'}`,
  signedBy: (name: string) => `Signed by ${name}`,
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
