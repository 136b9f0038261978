import { boundsOf, clamp, cornersOf, invert, type Rect, type Size, touches, transform } from '@reader/pages';
import { ViewerFailure } from '../../../../protocol/failure.ts';
import { MAX_PICTURE_PIXELS, SCAN_COVERAGE } from '../../document.ts';
import type { PlacedImage } from '../instructions.ts';
import type { InterpretedPage } from '../interpret.ts';
import type { PdfPlatform } from '../platform.ts';
import { type DecodedImage, decodeImage, decodeJpegPart, free, halvingsWithin } from './decode.ts';
import { createJpegCropper, type JpegCropper } from './jpeg-crop.ts';
import { asPlainJpeg, type ParsedImage } from './parsed-image.ts';

/** What the deferred-images patch gives in place of a large image. */
export interface DeferredImage extends Size {
  /** The same for one image on every page, and in every opening of the file. */
  key: string;
  parse(): Promise<ParsedImage>;
  /** Set by us for the length of a drawing. Null if it is damaged. */
  decoded?: DecodedImage | null;
}

export interface LargeImages {
  /** Runs `draw` with those images decoded that show in `part`, given in fractions of a sheet drawn at `size`. */
  withDecoded<Result>(page: InterpretedPage, size: Size, part: Rect, draw: () => Promise<Result>): Promise<Result>;
  /** A page of the last sheet has been painted whole. Its images go at the next sheet, or now if they are very large. */
  trim(): void;
  clear(): void;
}

interface Kept {
  whole?: DecodedImage | null;
  /** Null for an image that can't be cropped. */
  cropper?: JpegCropper | null;
}

/** Besides the images of the sheet in hand. */
const EARLIER_BYTES = 12 * 2 ** 20;
const IDLE_BYTES = 48 * 2 ** 20;
/** A sheet's small pictures are followed by one about this high, so an image is decoded once, for that. */
const READING_HEIGHT = 1900;
/** The filters that enlarge a part of an image look this many pixels past it. */
const PART_MARGIN = 4;

export const isDeferred = (object: object | null | undefined): object is DeferredImage => !!object && 'parse' in object;

const bytesOf = ({ whole, cropper }: Kept): number =>
  (whole?.mask?.data.length ?? 0) +
  4 * (whole?.colours?.width ?? 0) * (whole?.colours?.height ?? 0) +
  (cropper?.bytes ?? 0);

/** How often the image can be halved and still have a pixel for each one drawn. */
function halvingsAt(image: Size, { toSheet: [a, b, c, d] }: PlacedImage, { width, height }: Size): number {
  const surplus = Math.min(
    image.width / Math.hypot(a * width, b * height),
    image.height / Math.hypot(c * width, d * height),
  );
  return clamp(Math.floor(Math.log2(surplus)), 0, Math.floor(Math.log2(Math.min(image.width, image.height))));
}

/** In the image's pixels. */
function partShown({ width, height }: Size, { toSheet }: PlacedImage, part: Rect, margin: number): Rect {
  const seen = boundsOf(cornersOf(part).map((corner) => transform(invert(toSheet), corner)));
  const x = clamp(Math.floor(seen.x * width - margin), 0, width - 1);
  const y = clamp(Math.floor((1 - seen.y - seen.h) * height - margin), 0, height - 1);
  const right = clamp(Math.ceil((seen.x + seen.w) * width + margin), x + 1, width);
  const bottom = clamp(Math.ceil((1 - seen.y) * height + margin), y + 1, height);
  return { x, y, w: right - x, h: bottom - y };
}

/** A damaged image leaves the rest of its page. */
function unlessDamaged(error: unknown): null {
  if (error instanceof ViewerFailure) throw error;
  return null;
}

/** Decodes a PDF's large images at the size shown, and keeps them from one drawing to the next. Drawings must not overlap. */
export function createLargeImages(platform: PdfPlatform): LargeImages {
  const kept = new Map<string, Kept>();
  /** Of the last sheet, unless it may have a second half. */
  let [spentAfterPainting, spent] = [[] as string[], [] as string[]];

  function forget(entry: Kept): void {
    if (entry.whole?.colours) free(entry.whole.colours);
    if (entry.whole?.mask) platform.discard?.(entry.whole.mask.data.buffer as ArrayBuffer);
    delete entry.whole;
  }

  /** The oldest go first. */
  function shrink(keys: string[], mostBytes: number): void {
    let bytes = keys.reduce((sum, key) => sum + bytesOf(kept.get(key)!), 0);
    for (const key of keys) {
      if (bytes <= mostBytes) return;
      bytes -= bytesOf(kept.get(key)!);
      forget(kept.get(key)!);
      kept.delete(key);
    }
  }

  async function decodePart(image: DeferredImage, entry: Kept, place: PlacedImage, size: Size, part: Rect) {
    if (entry.cropper === undefined) {
      const jpeg = asPlainJpeg(await image.parse());
      entry.cropper = jpeg && createJpegCropper(jpeg);
    }
    if (!entry.cropper) return null;
    const { width, height } = entry.cropper;
    const allowed = halvingsAt(entry.cropper, place, size);
    const wanted = partShown(entry.cropper, place, part, PART_MARGIN << allowed);
    const halvings = Math.max(allowed, halvingsWithin({ width: wanted.w, height: wanted.h }, MAX_PICTURE_PIXELS));
    const { colours, rect } = await decodeJpegPart(entry.cropper, wanted, halvings, platform);
    const [w, h] = [(colours.width << halvings) / width, (colours.height << halvings) / height];
    return { colours, halvings, part: { x: rect.x / width, y: rect.y / height, w, h } };
  }

  async function decode(image: DeferredImage, places: PlacedImage[], size: Size, part: Rect) {
    const entry = kept.get(image.key) ?? {};
    kept.delete(image.key);
    kept.set(image.key, entry);
    // An image in a pattern has no place of its own.
    const allowedAt = (drawn: Size): number =>
      places.length > 0 ? Math.min(...places.map((place) => halvingsAt(image, place, drawn))) : 0;
    if (places.length === 1 && allowedAt(size) < halvingsWithin(image, MAX_PICTURE_PIXELS)) {
      const cropped = await decodePart(image, entry, places[0]!, size, part).catch(unlessDamaged);
      if (cropped) return cropped;
    }
    if (entry.whole === undefined || (entry.whole && entry.whole.halvings > allowedAt(size))) {
      forget(entry);
      const scale = Math.max(1, READING_HEIGHT / size.height);
      const allowed = allowedAt({ width: size.width * scale, height: size.height * scale });
      const isScan = places.some(({ rect }) => rect.w * rect.h >= SCAN_COVERAGE);
      entry.whole = await image
        .parse()
        .then((parsed) => decodeImage(parsed, { allowed, isScan }, platform))
        .catch(unlessDamaged);
    }
    return entry.whole;
  }

  return {
    async withDecoded({ images, inPatterns, objects }, size, part, draw) {
      const deferred = [...objects].flatMap(([id, image]) => (isDeferred(image) ? [{ id, image }] : []));
      const inHand = new Set(deferred.map(({ image }) => image.key));
      shrink(
        spent.filter((key) => kept.has(key) && !inHand.has(key)),
        -1,
      );
      [spentAfterPainting, spent] = [size.width < size.height ? [...inHand] : [], []];
      shrink(
        [...kept.keys()].filter((key) => !inHand.has(key)),
        EARLIER_BYTES,
      );
      try {
        for (const { id, image } of deferred) {
          const places = inPatterns.has(id) ? [] : images.filter((place) => place.id === id);
          if (places.length > 0 && !places.some(({ rect }) => touches(rect, part))) continue;
          image.decoded = await decode(image, places, size, part);
        }
        return await draw();
      } finally {
        for (const { image } of deferred) {
          if (image.decoded?.colours && image.decoded !== kept.get(image.key)?.whole) free(image.decoded.colours);
          delete image.decoded;
        }
      }
    },
    trim() {
      spent = spentAfterPainting;
      shrink([...kept.keys()], IDLE_BYTES);
    },
    clear: () => shrink([...kept.keys()], -1),
  };
}
