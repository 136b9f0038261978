const MEGABYTE = 2 ** 20;

/** Each is well above real use. docs/djvu.md lists them. */
export const LIMITS = {
  /** An A0 map at 400 dpi has 248 million. */
  sheetPixels: 256e6,
  jpegPixels: 32e6,
  drawnPixels: 256e6,
  /** One sheet, shared file, directory or outline, as stored. */
  componentBytes: 96 * MEGABYTE,
  chunksInComponent: 10_000,
  includedFiles: 64,
  /** A directory, outline or text layer, once expanded. */
  expandedBytes: 12 * MEGABYTE,
  /** Of one sheet, without its boxes. */
  textBytes: MEGABYTE,
  annotationBytes: 4 * MEGABYTE,
  compressedBlockBytes: 4 * MEGABYTE,
  nesting: 64,
  words: 200_000,
  maskRecords: 2e6,
  /** In all the shapes of one mask or dictionary. */
  shapePixels: 300e6,
  /** In all the copies of shapes on one sheet. */
  stampedPixels: 4e9,
  /** For decoding one layer or drawing one picture. */
  scratchBytes: 224 * MEGABYTE,
} as const;
