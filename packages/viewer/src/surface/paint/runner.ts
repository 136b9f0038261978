export interface Job {
  key: string;
  /** It is not started yet, but goes on if it has been. */
  isPostponed?: boolean;
  /** Records its own result or failure, so that it is not wanted again. */
  run(signal: AbortSignal): Promise<void>;
}

/** Keeps no backlog: it is told afresh what is wanted, starts the most urgent and cancels what has dropped out. */
export class Runner {
  private readonly running = new Map<string, AbortController>();
  private readonly slots: number;
  private readonly onFinished: () => void;

  constructor(slots: number, onFinished: () => void) {
    this.slots = slots;
    this.onFinished = onFinished;
  }

  want(jobs: readonly Job[]): void {
    const wanted = new Set(jobs.map(({ key }) => key));
    for (const [key, controller] of this.running) {
      if (wanted.has(key)) continue;
      this.running.delete(key);
      controller.abort();
    }
    // The most urgent job never waits for a slot that look-ahead holds.
    jobs.forEach((job, rank) => {
      const hasRoom = this.running.size < this.slots + (rank === 0 ? 1 : 0);
      if (hasRoom && !job.isPostponed && !this.running.has(job.key)) void this.start(job);
    });
  }

  private async start(job: Job): Promise<void> {
    const controller = new AbortController();
    this.running.set(job.key, controller);
    try {
      await job.run(controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) throw error;
    }
    if (controller.signal.aborted) return;
    this.running.delete(job.key);
    this.onFinished();
  }
}
