import { blend, colourOf, entry, times } from './lanes';

let tones: usize = 0;
let wipedDepths: usize = 0;
let gains: usize = 0;
let strengths: usize = 0;
let reciprocals: usize = 0;
let noise = 0;
let faintestChroma = 0;

/** The tables are described in src/engine/theme/recolour.ts. */
export function useTables(ofTones: usize, ofWiped: usize, ofGains: usize, ofStrengths: usize, ofPaper: usize): void {
  tones = ofTones;
  wipedDepths = ofWiped;
  gains = ofGains;
  strengths = ofStrengths;
  reciprocals = ofPaper;
}

export function ignoreUpTo(levels: i32, chroma: i32): void {
  noise = levels;
  faintestChroma = chroma;
}

function entries(array: usize, indexes: v128): v128 {
  const offsets = i32x4.shl(indexes, 2);
  let found = v128.load32_zero(array + i32x4.extract_lane(offsets, 0));
  found = v128.load32_lane(array + i32x4.extract_lane(offsets, 1), found, 1);
  found = v128.load32_lane(array + i32x4.extract_lane(offsets, 2), found, 2);
  return v128.load32_lane(array + i32x4.extract_lane(offsets, 3), found, 3);
}

function channelsOf(colour: i32): v128 {
  return i16x8.extend_low_i8x16_u(i32x4.splat(colour));
}

/**
 * Gives each run of columns its ground, from the cells on either side of its place, and the darkest colour that is
 * blank on it. A ground is the paper's colour, with the nearby ink's depth in the top byte.
 */
export function findGrounds(cells: usize, places: usize, count: i32, grounds: usize, darkestBlanks: usize): void {
  for (let run = 0; run < count; run++) {
    const place = entry(places, run);
    const left = channelsOf(entry(cells, place >> 8));
    const channels = blend(left, channelsOf(entry(cells, (place >> 8) + 1)), place & 255);
    const ground = colourOf(channels);
    const darkest = i16x8.shr_u(times(channels, 256 - entry(wipedDepths, ground >>> 24)), 8);
    store<i32>(grounds + (run << 2), ground);
    store<i32>(darkestBlanks + (run << 2), colourOf(darkest) & 0xfefefe);
  }
}

/** Each of four small numbers times `factor` 256ths, up to 255. */
function scaled(values: v128, factor: i32): v128 {
  return i32x4.min_s(i32x4.shr_u(i32x4.dot_i16x8_s(values, i32x4.splat(factor)), 8), i32x4.splat(255));
}

function channelAt(colours: v128, shift: i32): v128 {
  return v128.and(i32x4.shr_u(colours, shift), i32x4.splat(255));
}

/** One channel of a tone, moved by a share of how much paler that channel was than the whole pixel. */
function tinted(tone: v128, shift: i32, paler: v128, share: v128): v128 {
  const moved = i32x4.add(channelAt(tone, shift), i32x4.shr_s(i32x4.mul(paler, share), 8));
  return i32x4.shl(i32x4.min_s(i32x4.max_s(moved, i32x4.splat(0)), i32x4.splat(255)), shift);
}

/** A pixel's depth against its ground picks a tone of the theme's, and its hue is added back. */
function recoloured(pixels: v128, ground: i32): v128 {
  const lacking = i8x16.sub_sat_u(i8x16.sub_sat_u(i32x4.splat(ground), i8x16.splat(<i8>noise)), pixels);
  const perRed = entry(reciprocals, ground & 255);
  const r = scaled(channelAt(lacking, 0), perRed);
  const g = scaled(channelAt(lacking, 8), entry(reciprocals, (ground >> 8) & 255));
  const b = scaled(channelAt(lacking, 16), entry(reciprocals, (ground >> 16) & 255));
  const depth = i32x4.shr_u(i16x8.add(i16x8.add(times(r, 77), times(g, 150)), times(b, 29)), 8);
  const beyondWiped = i16x8.sub_sat_u(depth, i32x4.splat(entry(wipedDepths, ground >>> 24)));
  const tone = entries(tones, scaled(beyondWiped, entry(gains, ground >>> 24)));

  // Browned paper has little blue light, so a slight stain takes a large share of it.
  const paleness = min(256, ((((ground >> 16) & 255) * perRed) >> 8) + 1);
  const spread = i32x4.sub(i32x4.max_s(r, i32x4.max_s(g, b)), i32x4.min_s(r, i32x4.min_s(g, b)));
  const chroma = scaled(spread, paleness);
  if (!v128.any_true(i32x4.gt_s(chroma, i32x4.splat(faintestChroma)))) return tone;
  const share = entries(strengths, chroma);
  return v128.or(
    v128.or(tinted(tone, 0, i32x4.sub(depth, r), share), tinted(tone, 8, i32x4.sub(depth, g), share)),
    v128.or(tinted(tone, 16, i32x4.sub(depth, b), share), i32x4.splat(255 << 24)),
  );
}

/**
 * Recolours a row from `source` to `target`, but copies the runs that are flagged in `skipped`. A run may spill three
 * pixels into the next, or past the row's end.
 */
export function recolourRow(
  source: usize,
  target: usize,
  starts: usize,
  count: i32,
  grounds: usize,
  darkestBlanks: usize,
  skipped: usize,
): void {
  const blank = v128.load32_splat(tones);
  for (let run = 0; run < count; run++) {
    const end = entry(starts, run + 1) << 2;
    let at = entry(starts, run) << 2;
    if (entry(skipped, run)) {
      for (; at < end; at += 16) v128.store(target + at, v128.load(source + at));
      continue;
    }
    const darkestBlank = v128.load32_splat(darkestBlanks + (run << 2));
    for (; at < end; at += 16) {
      const pixels = v128.load(source + at);
      const darker = i8x16.sub_sat_u(darkestBlank, pixels);
      let result = blank;
      // Most of a page is blank.
      if (v128.any_true(darker))
        result = v128.bitselect(blank, recoloured(pixels, entry(grounds, run)), i32x4.eq(darker, i32x4.splat(0)));
      v128.store(target + at, result);
    }
  }
}
