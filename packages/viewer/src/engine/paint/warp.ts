import type { Matrix, Picture } from '@reader/pages';
import { blend, pixelsOf } from './pixels.ts';

const ONE = 0x10000;

/** Fills `target` from `source` by bilinear sampling. Past the source's edge, the edge repeats. */
export function warp(source: Picture, target: Picture, [a, b, c, d, e, f]: Matrix): void {
  const [from, to] = [pixelsOf(source), pixelsOf(target)];
  const stride = source.width;
  const [lastX, lastY] = [(source.width - 1) * ONE, (source.height - 1) * ONE];
  const [stepX, stepY] = [Math.round(a * ONE), Math.round(b * ONE)];
  for (let row = 0, at = 0; row < target.height; row++) {
    let exactX = Math.round((a * 0.5 + c * (row + 0.5) + e - 0.5) * ONE) | 0;
    let exactY = Math.round((b * 0.5 + d * (row + 0.5) + f - 0.5) * ONE) | 0;
    for (const end = at + target.width; at < end; at++, exactX = (exactX + stepX) | 0, exactY = (exactY + stepY) | 0) {
      const x = exactX < 0 ? 0 : exactX > lastX ? lastX : exactX;
      const y = exactY < 0 ? 0 : exactY > lastY ? lastY : exactY;
      const top = (y >> 16) * stride + (x >> 16);
      const bottom = y < lastY ? top + stride : top;
      const right = x < lastX ? 1 : 0;
      const p = from[top]!;
      const q = from[top + right]!;
      const r = from[bottom]!;
      const s = from[bottom + right]!;
      const shareX = (x >> 8) & 255;
      to[at] = p === q && p === r && p === s ? p : blend(blend(p, q, shareX), blend(r, s, shareX), (y >> 8) & 255);
    }
  }
}
