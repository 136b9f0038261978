import { create } from '../arena';

const THINNEST: f64 = 1.0 / 4096;

/**
 * Which source samples each drawn pixel covers along one direction, and by how much.
 * It depends only on a pixel's place in the whole picture, so tiles join without seams.
 */
@unmanaged
export class Axis {
  /** Samples to a pixel. */
  ratio: f64;
  shift: f64;
  reach: f64;
  samples: f64;

  private low(pixel: i32): f64 {
    return min(max((<f64>pixel + 0.5) * this.ratio + this.shift - this.reach, 0), this.samples - THINNEST);
  }

  private high(pixel: i32): f64 {
    return min(max((<f64>pixel + 0.5) * this.ratio + this.shift + this.reach, THINNEST), this.samples);
  }

  first(pixel: i32): i32 {
    return <i32>this.low(pixel);
  }

  end(pixel: i32): i32 {
    return <i32>ceil(this.high(pixel));
  }

  /** A pixel's weights are whole numbers that add up to exactly `total`. */
  weight(pixel: i32, sample: i32, total: i32): i32 {
    const low = this.low(pixel);
    const scale = <f64>total / (this.high(pixel) - low);
    const before = max((<f64>sample - low) * scale, 0);
    const after = min((<f64>sample + 1 - low) * scale, <f64>total);
    return <i32>nearest(after) - <i32>nearest(before);
  }
}

/** A smooth axis never covers less than one sample, which makes enlarging a linear interpolation. */
export function axisOf(samples: i32, ratio: f64, shift: f64, smooth: bool): Axis {
  const axis = create<Axis>();
  axis.ratio = ratio;
  axis.shift = shift;
  axis.reach = max(ratio, smooth ? 1 : THINNEST) / 2;
  axis.samples = samples;
  return axis;
}
