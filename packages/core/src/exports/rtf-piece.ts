import type { Size } from '@reader/pages';
import { toUint8Array } from 'js-base64';
import type { PiecePicture } from './content.ts';
import { pieceSize } from './picture.ts';

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));
const TWIPS_PER_POINT = 20;

export function pieceToRtf({ base64, width, height, rect }: PiecePicture, sheet: Size): string {
  const shown = pieceSize(rect, sheet);
  const twips = (points: number): number => Math.round(points * TWIPS_PER_POINT);
  const data = Array.from(toUint8Array(base64), (byte) => HEX[byte])
    .join('')
    .replace(/.{128}/g, '$&\n');
  return `{\\pict\\jpegblip\\picw${width}\\pich${height}\\picwgoal${twips(shown.width)}\\pichgoal${twips(shown.height)}\n${data}}`;
}
