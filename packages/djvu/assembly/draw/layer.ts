// A background or foreground, scaled a band of rows at a time.
import { create, rewind, roundUp, take, used } from '../arena';
import { toGrey, toRgb } from '../iw44/colour';
import { COARSEST_LEVEL, doubled, Patch, Plane, rebuild, samplesAlong } from '../iw44/patch';
import { stored } from '../vectors';
import { Plan, planAcross, scaleAcross } from './across';
import { Axis, axisOf } from './axis';
import { View } from './view';

/** As `LayerCoding` in src/image/layer.ts. */
enum Coding {
  Rows,
  Wavelets,
  WaveletsWithHalfChroma,
}

const WEIGHT_BITS = 8;
const WHOLE = 1 << WEIGHT_BITS;

@unmanaged
export class Layer {
  data: usize;
  coding: Coding;
  width: i32;
  height: i32;
  /** One for grey; three for red, green and blue. */
  planes: i32;
  /** A table of 256 corrected values, or 0. */
  gamma: usize;
  level: i32;
  across: Plan;
  down: Axis;
  pitch: i32;
  /** The current band's source rows, already scaled across. */
  band: usize;
  bandStart: i32;
}

export function createLayer(data: usize, coding: Coding, width: i32, height: i32, planes: i32, gamma: usize): Layer {
  const layer = create<Layer>();
  layer.data = data;
  layer.coding = coding;
  layer.width = width;
  layer.height = height;
  layer.planes = planes;
  layer.gamma = gamma;
  return layer;
}

/** Chooses the coarsest level that still has `density` samples for every drawn pixel, each way. */
export function fitLayer(layer: Layer, view: View, reduction: f64, smooth: bool, density: f64): void {
  const ratio = min(view.ratioX, view.ratioY) / reduction / density;
  let level = 0;
  while (layer.coding !== Coding.Rows && level < COARSEST_LEVEL && ratio >= <f64>(2 << level)) level++;
  const spacing = <f64>(1 << level);
  // A level's sample is centred on the first pixel that it stands for.
  const shift = 0.5 - 0.5 / spacing;
  const columns = axisOf(samplesAlong(layer.width, level), view.ratioX / reduction / spacing, shift, smooth);
  layer.level = level;
  layer.across = planAcross(columns, view.x, view.width, 1);
  layer.down = axisOf(samplesAlong(layer.height, level), view.ratioY / reduction / spacing, shift, smooth);
  layer.pitch = view.pitch;
}

function patchOf(layer: Layer, number: i32, bottom: i32, top: i32): Patch {
  const plane = create<Plane>();
  plane.store = layer.data;
  plane.number = number;
  plane.width = layer.width;
  plane.height = layer.height;
  const left = layer.across.first;
  const right = layer.across.end;
  if (number > 0 && layer.level === 0 && layer.coding === Coding.WaveletsWithHalfChroma) {
    return doubled(rebuild(plane, 1, left >> 1, bottom >> 1, samplesAlong(right, 1), samplesAlong(top, 1)));
  }
  return rebuild(plane, layer.level, left, bottom, right, top);
}

function addToBand(layer: Layer, y: i32, source: usize, pitch: i32): void {
  if (layer.gamma) {
    const end = source + layer.planes * pitch;
    for (let at = source; at < end; at++) store<u8>(at, load<u8>(layer.gamma + load<u8>(at)));
  }
  const target = layer.band + (y - layer.bandStart) * layer.planes * layer.pitch;
  for (let plane = 0; plane < layer.planes; plane++) {
    scaleAcross(layer.across, source + plane * pitch, target + plane * layer.pitch);
  }
}

/** Readies the layer for `count` drawn rows from `firstRow`. */
export function prepareBand(layer: Layer, firstRow: i32, count: i32): void {
  const bottom = layer.down.first(firstRow);
  const top = layer.down.end(firstRow + count - 1);
  layer.bandStart = bottom;
  layer.band = take((top - bottom) * layer.planes * layer.pitch);
  const mark = used();
  const left = layer.across.first;
  const columns = layer.across.end - left;
  const pitch = roundUp(columns, 16);
  const row = take(layer.planes * pitch);
  if (layer.coding === Coding.Rows) {
    for (let y = bottom; y < top; y++) {
      for (let plane = 0; plane < layer.planes; plane++) {
        memory.copy(row + plane * pitch, layer.data + (y * layer.planes + plane) * layer.width + left, columns);
      }
      addToBand(layer, y, row, pitch);
    }
  } else {
    const luma = patchOf(layer, 0, bottom, top);
    const blueness = layer.planes > 1 ? patchOf(layer, 1, bottom, top) : luma;
    const redness = layer.planes > 1 ? patchOf(layer, 2, bottom, top) : luma;
    for (let y = bottom; y < top; y++) {
      if (layer.planes === 1) toGrey(row, luma.at(left, y), columns);
      else toRgb(row, pitch, luma.at(left, y), blueness.at(left, y), redness.at(left, y), columns);
      addToBand(layer, y, row, pitch);
    }
  }
  rewind(mark);
}

/** Returns drawn row `y`, a plane after another. It is built in `spare` unless the band holds it already. */
export function layerRow(layer: Layer, y: i32, spare: usize): usize {
  const first = layer.down.first(y);
  const taps = layer.down.end(y) - first;
  const bytes = layer.planes * layer.pitch;
  const rows = layer.band + (first - layer.bandStart) * bytes;
  if (taps === 1) return rows;

  const weights = take(taps * 16);
  for (let tap = 0; tap < taps; tap++) {
    v128.store(weights + tap * 16, i16x8.splat(<i16>layer.down.weight(y, first + tap, WHOLE)));
  }
  const half = stored(i16x8.splat(<i16>(WHOLE >> 1)));
  const end = weights + taps * 16;
  for (let i = 0; i < bytes; i += 16) {
    let low = half;
    let high = half;
    let at = rows + i;
    let weight = weights;
    do {
      low = i16x8.add(low, i16x8.mul(v128.load8x8_u(at), v128.load(weight)));
      high = i16x8.add(high, i16x8.mul(v128.load8x8_u(at, 8), v128.load(weight)));
      at += bytes;
      weight += 16;
    } while (weight < end);
    v128.store(spare + i, i8x16.narrow_i16x8_u(i16x8.shr_u(low, WEIGHT_BITS), i16x8.shr_u(high, WEIGHT_BITS)));
  }
  rewind(weights);
  return spare;
}
