import type { Bytes } from '../../bytes';

/** A reply's bytes, calling `heard` as each chunk arrives. */
export async function readBody({ body }: Response, heard: () => void): Promise<Bytes> {
  const chunks: Bytes[] = [];
  const reader = body?.getReader();
  for (let next = await reader?.read(); next?.value; next = await reader?.read()) {
    chunks.push(next.value);
    heard();
  }

  // A slow link makes more chunks than `concatBytes` could take as arguments.
  const whole = new Uint8Array(chunks.reduce((size, { length }) => size + length, 0));
  let filled = 0;
  for (const chunk of chunks) {
    whole.set(chunk, filled);
    filled += chunk.length;
  }
  return whole;
}
