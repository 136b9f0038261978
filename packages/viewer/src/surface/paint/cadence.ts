/** The one large job that a frame has time for. A view that has just changed is a job in itself. */
export type Chore = 'view' | 'plan' | 'strip';

/** Spreads work over the frames of a gesture. The plan stands until the view, or something else, has changed. */
export class Cadence {
  private seen = '';
  private isStale = true;

  invalidate(): void {
    this.isStale = true;
  }

  /** `situation` describes all of the view that the plan depends on. */
  next(situation: string): Chore {
    const chore = this.isStale ? 'plan' : situation === this.seen ? 'strip' : 'view';
    this.seen = situation;
    this.isStale = chore === 'view';
    return chore;
  }
}
