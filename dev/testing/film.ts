import sharp from 'sharp';
import { drawPhoto } from './pictures';

const SIZE = { width: 480, height: 270 };
const WEBP_HEADER_BYTES = 20;

const ID = {
  header: '1a45dfa3',
  docType: '4282',
  segment: '18538067',
  info: '1549a966',
  timeScale: '2ad7b1',
  duration: '4489',
  tracks: '1654ae6b',
  track: 'ae',
  trackNumber: 'd7',
  trackType: '83',
  codec: '86',
  video: 'e0',
  width: 'b0',
  height: 'ba',
  cues: '1c53bb6b',
  cue: 'bb',
  cueTime: 'b3',
  cuePlace: 'b7',
  cueTrack: 'f7',
  cueOffset: 'f1',
  cluster: '1f43b675',
  time: 'e7',
  block: 'a3',
};

const number = (value: number): Buffer => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

function element(name: keyof typeof ID, ...parts: (Buffer | number)[]): Buffer {
  const body = Buffer.concat(parts.map((part) => (typeof part === 'number' ? number(part) : part)));
  return Buffer.concat([Buffer.from(ID[name], 'hex'), number(0x1000_0000 + body.length), body]);
}

function describeFilm(seconds: number): Buffer {
  const duration = Buffer.alloc(4);
  duration.writeFloatBE(seconds * 1000);
  const video = element('video', element('width', SIZE.width), element('height', SIZE.height));
  const codec = element('codec', Buffer.from('V_VP8'));
  return Buffer.concat([
    element('info', element('timeScale', 1e6), element('duration', duration)),
    element(
      'tracks',
      element('track', element('trackNumber', 1), element('trackType', 1), codec, video),
    ),
  ]);
}

/** A seekable WebM of one frame a second. A lossy WebP holds exactly one VP8 key frame. */
export async function makeFilm(seconds: number, paddingPerSecond = 0): Promise<Buffer> {
  const frame = (
    await sharp(await drawPhoto(4, SIZE))
      .webp()
      .toBuffer()
  ).subarray(WEBP_HEADER_BYTES);
  const keyFrameOnTrackOne = Buffer.from('81000080', 'hex');
  const block = element('block', keyFrameOnTrackOne, frame, Buffer.alloc(paddingPerSecond));
  const clusters = Array.from({ length: seconds }, (_, second) =>
    element('cluster', element('time', second * 1000), block),
  );

  const cues = (start: number): Buffer =>
    element(
      'cues',
      ...clusters.map(({ length }, second) => {
        const place = element(
          'cuePlace',
          element('cueTrack', 1),
          element('cueOffset', start + second * length),
        );
        return element('cue', element('cueTime', second * 1000), place);
      }),
    );

  const description = describeFilm(seconds);
  return Buffer.concat([
    element('header', element('docType', Buffer.from('webm'))),
    element('segment', description, cues(description.length + cues(0).length), ...clusters),
  ]);
}
