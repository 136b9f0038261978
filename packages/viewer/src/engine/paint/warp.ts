import { chain, type Matrix, type Picture } from '@reader/pages';
import { blend, pixelsOf } from './pixels.ts';
import { walkRows } from './walk.ts';

/** Fills `target` from `source` by bilinear sampling. Past the source's edge, the edge repeats. */
export function warp(source: Picture, target: Picture, toSource: Matrix): void {
  const [sourcePixels, targetPixels] = [pixelsOf(source), pixelsOf(target)];
  walkRows(target, chain(toSource, [1, 0, 0, 1, -0.5, -0.5]), (start, end, startX, startY, stepX, stepY) => {
    const from = sourcePixels;
    const to = targetPixels;
    const stride = source.width | 0;
    const lastX = (source.width - 1) << 16;
    const lastY = (source.height - 1) << 16;
    let exactX = startX | 0;
    let exactY = startY | 0;
    for (let at = start | 0; at < end; at++, exactX = (exactX + stepX) | 0, exactY = (exactY + stepY) | 0) {
      const x = exactX < 0 ? 0 : exactX > lastX ? lastX : exactX;
      const y = exactY < 0 ? 0 : exactY > lastY ? lastY : exactY;
      const top = (Math.imul(y >> 16, stride) + (x >> 16)) | 0;
      const bottom = y < lastY ? (top + stride) | 0 : top;
      const right = x < lastX ? 1 : 0;
      const p = from[top]!;
      const q = from[top + right]!;
      const r = from[bottom]!;
      const s = from[bottom + right]!;
      const shareX = (x >> 8) & 255;
      to[at] = p === q && p === r && p === s ? p : blend(blend(p, q, shareX), blend(r, s, shareX), (y >> 8) & 255);
    }
  });
}
