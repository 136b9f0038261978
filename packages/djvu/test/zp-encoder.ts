import { readFileSync } from 'node:fs';

const table = readFileSync(new URL('../assembly/zp-states.ts', import.meta.url), 'utf8');
const [DELTAS, THRESHOLDS, AFTER_LIKELY, AFTER_UNLIKELY] = [...table.matchAll(/\[([^\]]+)\]/g)].map(([, column]) =>
  column!.match(/\w+/g)!.map(Number),
) as [number[], number[], number[], number[]];

/** The plainest Z′ encoder: it keeps the whole code as one big number. Contexts are named by any string. */
export class ZpEncoder {
  readonly states = new Map<string, number>();
  #code = 0n;
  #bits = 16;
  #a = 0;

  put(context: string, answer: boolean): void {
    const state = this.states.get(context) ?? 0;
    const unclamped = this.#a + DELTAS[state]!;
    const z = Math.min(unclamped, 0x6000 + ((unclamped + this.#a) >> 2));
    if (answer === (state % 2 === 1)) {
      if (z >= 0x8000 && this.#a >= THRESHOLDS[state]!) this.states.set(context, AFTER_LIKELY[state]!);
      this.#code += BigInt(z - this.#a);
      this.#a = z;
    } else {
      this.states.set(context, AFTER_UNLIKELY[state]!);
      this.#a += 0x10000 - z;
    }
    for (; this.#a >= 0x8000; this.#bits++) {
      this.#a = 2 * this.#a - 0x10000;
      this.#code *= 2n;
    }
  }

  finish(): Buffer {
    const bytes = Math.ceil(this.#bits / 8);
    return Buffer.from((this.#code << BigInt(bytes * 8 - this.#bits)).toString(16).padStart(bytes * 2, '0'), 'hex');
  }
}
