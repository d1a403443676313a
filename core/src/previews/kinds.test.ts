import { expect, test } from 'vitest';
import { kindOf, mimeTypeOf } from './kinds';

test.each([
  ['IMG_1.JPG', '', 'photo', 'image/jpeg'],
  ['IMG_1.HEIC', null, 'photo', 'image/heic'],
  ['DSC_1.NEF', 'image/tiff', 'raw', 'image/x-nikon-nef'],
  ['1000012345', 'IMAGE/JPEG', 'photo', 'image/jpeg'],
  ['clip.3gp', 'video/3gpp; codecs=s263', 'video', 'video/3gpp'],
  ['song.flac', 'application/octet-stream', 'audio', 'audio/flac'],
  ['logo.svg', 'text/html', 'svg', 'image/svg+xml'],
  ['layers.PSD', '', 'photo', 'image/vnd.adobe.photoshop'],
  ['export.jxl', '', 'photo', 'image/jxl'],
  ['layers.xcf', 'image/x-xcf', 'other', 'image/x-xcf'],
  ['jpg', 'nonsense', 'other', 'application/octet-stream'],
])('%s, reported as %s, is %s', (name, mimeType, kind, type) => {
  expect([kindOf({ name, mimeType }), mimeTypeOf({ name, mimeType })]).toEqual([kind, type]);
});
