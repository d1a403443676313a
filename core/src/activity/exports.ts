import Papa from 'papaparse';

export interface PickedPhoto {
  name: string;
  cameraName: string;
  selected: boolean;
  hearted: boolean;
  comments: { author: string; text: string }[];
}

const FIELDS = ['File name', 'Camera file name', 'Client', 'Selected', 'Hearted', 'Comments'];

// Papa's own pattern stops at the first line break, and comments have several lines.
const LOOKS_LIKE_A_FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

// Without the byte order mark, Excel reads accents wrongly.
const BYTE_ORDER_MARK = '\uFEFF';

const yesOrNo = (value: boolean): string => (value ? 'Yes' : 'No');

export function picksCsv(client: string, photos: PickedPhoto[]): string {
  const data = photos.map(({ name, cameraName, selected, hearted, comments }) => [
    name,
    cameraName,
    client,
    yesOrNo(selected),
    yesOrNo(hearted),
    comments.map(({ author, text }) => `${author}: ${text}`).join('\n'),
  ]);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields: FIELDS, data }, { escapeFormulae: LOOKS_LIKE_A_FORMULA })
  );
}
