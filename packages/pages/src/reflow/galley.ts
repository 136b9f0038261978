import { type Box, heightOf, widthOf } from '../print/blobs.ts';
import type { Cutout } from '../layout/page-layout.ts';

/** A cutout and its place on the reflowed page, in that page's pixels. */
export interface Placing {
  cutout: Cutout;
  to: Box;
  /** Pixels of the reflowed page to one of the layout. */
  scale: number;
  line?: number;
}

/** The left and right of the room that blocks are set in. */
export interface Measure {
  left: number;
  right: number;
}

/** A reflowed page while it is being set, from the top down. */
export class Galley {
  readonly placings: Placing[] = [];
  readonly wholes: { printed: Box; to: Box; scale: number }[] = [];
  /** Heights at which nothing would be cut through. */
  readonly breaks: number[] = [];
  /** How far down it is filled. */
  y = 0;
  private line = 0;

  place(cutout: Cutout, left: number, top: number, scale: number): Box {
    const to = { left, top, right: left + widthOf(cutout) * scale, bottom: top + heightOf(cutout) * scale };
    this.placings.push({ cutout, to, scale, line: this.line });
    return to;
  }

  /** For the sides of a frame, or a tint. */
  stretch(cutout: Cutout, to: Box, scale: number): void {
    this.placings.push({ cutout, to, scale });
  }

  /** For a rule, which is as thick as before but of another length. */
  placeRule(cutout: Cutout, to: Box, scale: number): void {
    this.placings.push({ cutout, to, scale, line: this.line });
  }

  /** What is placed next is no part of the same line. */
  nextLine(): void {
    this.line++;
  }

  endLineAt(y: number): void {
    this.y = y;
    this.breaks.push(y);
    this.nextLine();
  }
}
