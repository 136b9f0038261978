export interface Drawn {
  /** Describes all of the view that a plan of whole pages depends on. */
  viewKey: string;
  isAtRest: boolean;
}

/** The jobs that compete for an animation frame. */
export interface RenderJobs {
  /** Puts the pages where they are at this time. */
  draw(now: number): Drawn;
  /** Plans for what was last drawn. True if the plan holds tiles, which depend on just where the camera is. */
  plan(): boolean;
  /** True if that completed a picture. */
  showNextStrip(): boolean;
  hasStripsWaiting(): boolean;
  isAnimating(): boolean;
  /** Nothing moves and nothing waits, so there is time to get ready for a gesture. */
  idle(): void;
}

export interface AnimationClock {
  request(run: (now: number) => void): number;
  cancel(request: number): void;
  now(): number;
}

const BROWSER_CLOCK: AnimationClock = {
  request: (run) => requestAnimationFrame(run),
  cancel: (request) => cancelAnimationFrame(request),
  now: () => performance.now(),
};

/**
 * Decides when to draw, and what else an animation frame has time for. In motion that is one large job at most: a
 * view that has just changed, a new plan, or one strip of a picture.
 */
export class RenderScheduler {
  private readonly jobs: RenderJobs;
  private readonly clock: AnimationClock;
  private pending = 0;
  private lastViewKey = '';
  private isPlanStale = true;
  private plansTiles = false;
  private isAtRest = true;
  private isStopped = false;

  constructor(jobs: RenderJobs, clock = BROWSER_CLOCK) {
    this.jobs = jobs;
    this.clock = clock;
  }

  /** Something other than the view has changed what should be planned. */
  invalidatePlan(): void {
    this.isPlanStale = true;
  }

  renderNow(): void {
    if (!this.isStopped) this.render(this.clock.now());
  }

  requestRender(): void {
    if (this.isStopped) return;
    this.pending ||= this.clock.request((now) => {
      this.pending = 0;
      const hasTime = this.render(now);
      if (hasTime && this.jobs.showNextStrip()) this.invalidatePlan();
    });
  }

  /** A viewer out of sight gets no animation frames, so at rest this does not wait for one. */
  workFinished(): void {
    this.invalidatePlan();
    if (this.isAtRest && !this.jobs.isAnimating()) this.renderNow();
    else this.requestRender();
  }

  stop(): void {
    this.isStopped = true;
    this.clock.cancel(this.pending);
  }

  /** True if there is time left for a strip. */
  private render(now: number): boolean {
    const { jobs, isPlanStale } = this;
    const { viewKey, isAtRest } = jobs.draw(now);
    const isNewView = !isPlanStale && viewKey !== this.lastViewKey;
    this.lastViewKey = viewKey;
    this.isPlanStale = isNewView;
    if (isPlanStale || isAtRest || this.plansTiles) this.plansTiles = jobs.plan();
    else if (isNewView) this.requestRender();
    if (this.isAtRest && isAtRest && !jobs.hasStripsWaiting()) jobs.idle();
    this.isAtRest = isAtRest;
    if (jobs.isAnimating() || jobs.hasStripsWaiting()) this.requestRender();
    return isPlanStale ? isAtRest : !isNewView;
  }
}
