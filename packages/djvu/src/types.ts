/** A file read by ranges. A read never passes `size`. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** In the scan's own pixels, after its stored rotation. */
export interface SheetSize extends Size {
  dpi: number;
}

/** RGBA, row by row from the top. */
export interface Picture extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** Rectangles on a sheet are in fractions of it, after its stored rotation, from the top left. */
export interface Word {
  /** Empty for a word that the file fills with a line break alone, as some OCR programs do. */
  text: string;
  rect: Rect;
  endsLine: boolean;
}

export type Target = { sheet: number } | { url: string };

export interface Link {
  rect: Rect;
  target: Target;
}

/** A highlight or a note, as a DjVu viewer saves one. */
export interface Comment {
  rect: Rect;
  text: string;
  /** As `#rrggbb`, where it has one. */
  colour: string | null;
}

export interface Bookmark {
  title: string;
  /** Null when it names nothing in this book. */
  target: Target | null;
  children: Bookmark[];
}

export interface Metadata {
  /** BibTeX and PDF keys (`title`, `author`, `year`…), all in lower case. */
  fields: Map<string, string>;
  xmp: string | null;
}

export interface SheetText {
  sheet: number;
  /** Its words, with those that lie close along a line taken as one. Empty when the layer is absent or damaged. */
  phrases: Word[];
  /** After its stored rotation. Only the proportions mean anything. */
  size: Size;
}

export interface DrawRequest {
  /** The whole sheet at the wanted scale, in whole pixels. The two axes scale independently. */
  size: Size;
  /** The part of `size` to draw, in whole pixels and inside it. All of it when absent. */
  region?: Rect;
}

/** Plain garbage-collected data, with nothing to release. */
export interface DecodedSheet extends SheetSize {
  /** `bitonal` is black on white, `compound` has print over a background or in colour, `photo` has no mask. */
  readonly kind: 'bitonal' | 'compound' | 'photo';
  /** The memory that it holds, which never changes. */
  readonly bytes: number;
  /** Writes to the start of `into` when given, which saves allocating a buffer for every picture. */
  draw(request: DrawRequest, into?: Uint8ClampedArray<ArrayBuffer>): Picture;
}

/** Sheets count from 0. Calls fail with a `DjvuError`, the source's own error or the signal's reason. */
export interface DjvuDocument {
  readonly sheetCount: number;
  /** The printed page numbers, where the file gives them. */
  readonly labels: readonly (string | undefined)[];
  /** Reads the head of every sheet, so it is worth keeping between openings. Null for a lost or damaged sheet. */
  sheetSizes(signal?: AbortSignal): Promise<(SheetSize | null)[]>;
  /** Like `metadata`, `links` and `words`, it is empty when the data is damaged. */
  outline(): Promise<Bookmark[]>;
  metadata(): Promise<Metadata>;
  links(sheet: number): Promise<Link[]>;
  comments(sheet: number): Promise<Comment[]>;
  /** In the file's order. */
  words(sheet: number): Promise<Word[]>;
  /** The text of the given sheets in that order, read in large batches and without their pictures. */
  texts(sheets: readonly number[], signal?: AbortSignal): AsyncGenerator<SheetText>;
  decode(sheet: number, signal?: AbortSignal): Promise<DecodedSheet>;
}
