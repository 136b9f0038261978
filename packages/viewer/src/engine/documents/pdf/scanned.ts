import { SCAN_COVERAGE } from '../document.ts';
import { isDeferred } from './images/large-images.ts';
import type { PlacedImage } from './instructions.ts';
import type { InterpretedPage } from './interpret.ts';

/** In letters: a library's line about who downloaded the book, and on what terms. */
const LONGEST_STAMP = 400;

const coverSheet = (images: PlacedImage[]): boolean =>
  images.reduce((sum, { rect }) => sum + rect.w * rect.h, 0) >= SCAN_COVERAGE;

/** False when grey and colour images cover too little of a page to be its paper. Ask while its images are decoded. */
export function mayShowScannedPaper({ images, objects }: InterpretedPage): boolean {
  function hasTones({ id, isStencil }: PlacedImage): boolean {
    const image = objects.get(id ?? '');
    return !isStencil && !(isDeferred(image) && image.decoded && !image.decoded.colours);
  }
  return coverSheet(images.filter(hasTones));
}

/** Images cover the page, and no more type lies over them than a stamp has. */
export const isScan = ({ images, lettersOverImages }: InterpretedPage): boolean =>
  coverSheet(images) && lettersOverImages <= LONGEST_STAMP;

/** pdf.js skips an image that it can't decode, which would show a damaged scan as an empty page. */
export function hasLostEveryImage({ images, objects }: InterpretedPage): boolean {
  const isLost = (image: object | null | undefined): boolean => (isDeferred(image) ? image.decoded : image) === null;
  return images.length > 0 && images.every(({ id }) => isLost(objects.get(id ?? '')));
}
