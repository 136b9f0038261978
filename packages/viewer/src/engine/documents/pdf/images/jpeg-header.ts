import type { Size } from '@reader/pages';

/** The second bytes of JPEG's markers (ITU-T T.81, table B.1). */
export const MARKER = {
  baseline: 0xc0,
  extended: 0xc1,
  progressive: 0xc2,
  huffmanTables: 0xc4,
  start: 0xd8,
  end: 0xd9,
  scan: 0xda,
  restartInterval: 0xdd,
  exif: 0xe1,
  profile: 0xe2,
} as const;

export interface Segment {
  marker: number;
  /** What follows the marker and the length. */
  body: Uint8Array;
}

export interface Jpeg extends Size {
  frame: Segment;
  channels: number;
  /** Up to the first scan's own, without the rotation and the colour profile, which PDF ignores and a browser obeys. */
  segments: Segment[];
  /** From the first scan's data to the end of the file. */
  data: Uint8Array;
}

export const wordAt = (bytes: Uint8Array, at: number): number => (bytes[at]! << 8) | bytes[at + 1]!;
export const bytesOfWord = (word: number): number[] => [word >> 8, word & 255];

/** Null for a file that browsers can't decode. */
export function readJpeg(bytes: Uint8Array): Jpeg | null {
  const segments: Segment[] = [];
  let at = bytes.findIndex((_, index) => wordAt(bytes, index) === 0xff00 + MARKER.start) + 2;
  while (segments.at(-1)?.marker !== MARKER.scan) {
    if (bytes[at] !== 0xff) return null;
    while (bytes[at] === 0xff) at++;
    const [marker = 0, end] = [bytes[at], at + 1 + wordAt(bytes, at + 1)];
    if (marker !== MARKER.exif && marker !== MARKER.profile)
      segments.push({ marker, body: bytes.subarray(at + 3, end) });
    at = end;
  }
  const frame = segments.find(({ marker }) => marker >= MARKER.baseline && marker <= MARKER.progressive);
  if (frame?.body[0] !== 8) return null;
  const [height, width, channels] = [wordAt(frame.body, 1), wordAt(frame.body, 3), frame.body[5]!];
  return width * height > 0 ? { width, height, channels, frame, segments, data: bytes.subarray(at) } : null;
}

export function jpegFile({ segments, data }: Pick<Jpeg, 'segments' | 'data'>): Blob {
  const head = segments.flatMap(({ marker, body }) => [
    Uint8Array.of(0xff, marker, ...bytesOfWord(body.length + 2)),
    body,
  ]);
  return new Blob([Uint8Array.of(0xff, MARKER.start), ...head, data] as BlobPart[], { type: 'image/jpeg' });
}
