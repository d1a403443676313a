import { mimeTypeOf } from '@glassine/core/previews/kinds';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import { sharpPreviews } from './pictures';
import type { TestFile } from './uploads';

const SAMPLE_RATE = 22_050;
const NOTE_SECONDS = 0.375;
const RING_SECONDS = 2;

/** Semitones from middle C. Each chord is played up and then down again. */
const CHORDS = [
  [-12, -5, 2, 4, 7],
  [-15, -8, -1, 0, 4],
  [-19, -12, -5, -3, 4],
  [-17, -10, -3, -1, 2],
];

/** Adds the pictures and details that the uploading device would have made. */
export async function withPreviews(file: TestFile): Promise<TestFile> {
  const source = sourceFromBytes(file.name, mimeTypeOf(file), new Uint8Array(file.bytes));
  const { facts, pictures } = await sharpPreviews.make(source);
  return { ...file, ...pictures, record: { ...facts, ...file.record } };
}

function toWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  const [monoPcm, sixteenBits] = [0x0001_0001, 0x0010_0002];
  [16, monoPcm, SAMPLE_RATE, 2 * SAMPLE_RATE, sixteenBits].forEach((field, index) =>
    header.writeUInt32LE(field, 16 + 4 * index),
  );
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, new Uint8Array(samples.buffer)]);
}

/** A WAV of gentle broken chords, as on an electric piano. */
export function synthesiseTune(seconds: number): Buffer {
  const samples = new Int16Array(seconds * SAMPLE_RATE);
  const melody = CHORDS.flatMap((chord) => [...chord, ...chord.slice(1, -1).reverse()]);
  for (let note = 0; note * NOTE_SECONDS + RING_SECONDS <= seconds; note++) {
    const hertz = 261.63 * 2 ** ((melody[note % melody.length] ?? 0) / 12);
    const start = Math.round(note * NOTE_SECONDS * SAMPLE_RATE);
    samples
      .subarray(start, start + RING_SECONDS * SAMPLE_RATE)
      .forEach((sample, index, ringing) => {
        const time = index / SAMPLE_RATE;
        const phase = 2 * Math.PI * hertz * time;
        const loudness = Math.min(1, time * 200) * (1 - time / RING_SECONDS) ** 3;
        ringing[index] = sample + 7000 * loudness * Math.sin(phase + loudness * Math.sin(phase));
      });
  }
  return toWav(samples);
}
