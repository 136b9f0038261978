import { channelsOf, type Size } from '@reader/pages';
import type { Annotation } from '../records/index.ts';
import { drawingPicture } from './picture.ts';

/** Record types of a Windows metafile, from the format's specification [MS-WMF]. */
const META = {
  end: 0x0000,
  mapMode: 0x0103,
  select: 0x012d,
  discard: 0x01f0,
  origin: 0x020b,
  extent: 0x020c,
  pen: 0x02fa,
  polyline: 0x0325,
};
const ANISOTROPIC = 8;
const SOLID = 0;
/** Across the picture's longer side. Coordinates are signed 16-bit numbers. */
const UNITS = 8000;

const double = (value: number): number[] => [value & 0xffff, value >>> 16];
const record = (type: number, words: number[] = []): number[] => [...double(words.length + 3), type].concat(words);

/** The low byte comes first. */
const hexOf = (word: number): string => (((word & 0xff) << 8) | ((word >> 8) & 0xff)).toString(16).padStart(4, '0');

/**
 * A metafile is the one vector picture that RTF has, so a drawing stays sharp and needs no canvas. Strokes are lines
 * of even width: LibreOffice leaves holes wherever a filled outline overlaps itself.
 */
export function drawingToRtf({ strokes, color }: Annotation, sheet: Size): string {
  if (strokes.length === 0) return '';
  const { ground, box, size } = drawingPicture(strokes, sheet);
  const inUnits = (length: number): number => Math.round((length * UNITS) / Math.max(box.w, box.h));
  const [red = 0, green = 0, blue = 0] = channelsOf(color);
  const lines = strokes.flatMap(({ points, width }, at) => {
    const course = points.map(([x, y]) => [inUnits(x * ground.width - box.x), inUnits(y * ground.height - box.y)]);
    const [x = 0, y = 0] = course.at(-1) ?? [];
    return [
      // Two pens take turns, since one can't be discarded while it is selected.
      record(META.pen, [SOLID, inUnits(width * ground.width), 0, red | (green << 8), blue]),
      record(META.select, [at % 2]),
      ...(at > 0 ? [record(META.discard, [(at - 1) % 2])] : []),
      // One more point, so that a dot too has a length.
      record(META.polyline, [course.length + 1].concat(course.flat(), x + 1, y)),
    ];
  });
  const records = [
    record(META.mapMode, [ANISOTROPIC]),
    record(META.origin, [0, 0]),
    record(META.extent, [inUnits(box.h), inUnits(box.w)]),
    ...lines,
    record(META.end),
  ];
  const body = records.flat();
  const longest = records.reduce((most, { length }) => Math.max(most, length), 0);
  // In memory, a header of 9 words, version 3, the whole length, two objects, the longest record.
  const header = [1, 9, 0x300, ...double(9 + body.length), 2, ...double(longest), 0];
  const sized = (name: string, perPoint: number): string =>
    `\\picw${name}${Math.round(size.width * perPoint)}\\pich${name}${Math.round(size.height * perPoint)}`;
  const data = header
    .concat(body)
    .map(hexOf)
    .join('')
    .replace(/.{128}/g, '$&\n');
  return `{\\pict\\wmetafile${ANISOTROPIC}${sized('', 2540 / 72)}${sized('goal', 20)}\n${data}}`;
}
