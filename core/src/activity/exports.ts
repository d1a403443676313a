import { toCsv } from '../csv';

export interface PickedPhoto {
  name: string;
  cameraName: string;
  selected: boolean;
  hearted: boolean;
  comments: { author: string; text: string }[];
}

export const picksCsv = (client: string, photos: PickedPhoto[]): string =>
  toCsv(photos, {
    'File name': ({ name }) => name,
    'Camera file name': ({ cameraName }) => cameraName,
    Client: () => client,
    Selected: ({ selected }) => selected,
    Hearted: ({ hearted }) => hearted,
    Comments: ({ comments }) => comments.map(({ author, text }) => `${author}: ${text}`).join('\n'),
  });
