import { expose, type Remote, wrap } from 'comlink';
import { ViewerFailure } from '../../protocol/failure.ts';
import { Renewal } from './renewal.ts';
import { closeBitmapsIn, type Outcome, type PageSide, type Tasks, type WorkerSide } from './wire.ts';

/** How long a busy worker may stay silent before it counts as hung. */
export interface Patience {
  seconds: number;
  failure: ViewerFailure;
}

const USUAL_PATIENCE: Patience = { seconds: 60, failure: new ViewerFailure('too-slow', 'It took over a minute') };
/** A page that was scrolled past holds up those behind it for no longer than this. */
const UNWANTED_SECONDS = 4;

interface Job {
  task: string;
  params: unknown;
  patience: Patience;
  signal: AbortSignal;
  finish(outcome: Outcome): void;
}

export type StartWorker = () => Promise<Worker>;

/** One worker, started when it is first needed and replaced when it dies or hangs. */
export class Lane<Work extends Tasks> {
  readonly #start: StartWorker;
  readonly #page: PageSide;
  readonly #renewal: Renewal;
  readonly #jobs = new Map<number, Job>();
  #current: Promise<{ worker: Worker; remote: Remote<WorkerSide> }> | null = null;
  #nextId = 0;
  #reads = 0;
  #silentSeconds = 0;
  #watch: ReturnType<typeof setInterval> | undefined;

  /** The worker is exchanged after about `lifetime` jobs. */
  constructor(start: StartWorker, page: PageSide, lifetime = Infinity) {
    this.#renewal = new Renewal(lifetime, () => {
      this.#terminate();
      (this.#current = this.#connect()).catch(() => {});
    });
    this.#start = start;
    this.#page = page;
  }

  /** Cancelled jobs count until the worker has let go of them. */
  get load(): number {
    return this.#jobs.size;
  }

  get isStarted(): boolean {
    return this.#current !== null;
  }

  run<Name extends keyof Work & string>(
    task: Name,
    params: Parameters<Work[Name]>[0],
    signal: AbortSignal,
    patience = USUAL_PATIENCE,
  ): Promise<Awaited<ReturnType<Work[Name]>>> {
    return new Promise((resolve, reject) => {
      if (signal.aborted) return reject(new ViewerFailure('cancelled'));
      this.#renewal.jobBegan(signal);
      const id = this.#nextId++;
      const cancel = (): void => {
        reject(new ViewerFailure('cancelled'));
        this.#current?.then(({ remote }) => remote.cancel(id)).catch(() => {});
      };
      const finish = (outcome: Outcome): void => {
        this.#jobs.delete(id);
        signal.removeEventListener('abort', cancel);
        this.#renewal.jobEnded(params, 'code' in outcome ? null : (again) => this.run(task, params, again));
        if (this.#jobs.size === 0) this.#renewal.fellIdle();
        if ('code' in outcome) reject(new ViewerFailure(outcome.code, outcome.message));
        else if (signal.aborted) closeBitmapsIn(outcome.result);
        else resolve(outcome.result as Awaited<ReturnType<Work[Name]>>);
      };
      signal.addEventListener('abort', cancel);
      if (this.#jobs.size === 0) this.#silentSeconds = 0;
      this.#jobs.set(id, { task, params, patience, signal, finish });
      this.#watch ??= setInterval(() => this.#check(), 1000);
      this.#send(id);
    });
  }

  /** Counts the worker's lifetime from now. */
  prolong(): void {
    this.#renewal.countFromNow();
  }

  /** Ends the worker and its jobs. The next job starts another. */
  stop(): void {
    this.#renewal.cancelWarmUp();
    this.#terminate();
    for (const job of this.#jobs.values()) job.finish(new ViewerFailure('cancelled'));
  }

  #send(id: number): void {
    const { task, params, finish } = this.#jobs.get(id)!;
    const current = (this.#current ??= this.#connect());
    current
      .then(({ remote }): Promise<Outcome> => remote.run(id, task, params))
      .then(
        (outcome) => (this.#current === current ? finish(outcome) : undefined),
        (error: Error) => finish(error instanceof ViewerFailure ? error : new ViewerFailure('internal', error.message)),
      );
  }

  async #connect(): Promise<{ worker: Worker; remote: Remote<WorkerSide> }> {
    const worker = await this.#whileReading(this.#start()).catch((error: unknown) => {
      this.#current = null;
      throw error;
    });
    worker.addEventListener('message', () => (this.#silentSeconds = 0));
    worker.addEventListener('error', ({ message }) => this.#replace(new ViewerFailure('internal', message)));
    const side: PageSide = {
      read: (path, offset, length) => this.#whileReading(this.#page.read(path, offset, length)),
      readPacked: (name) => this.#whileReading(this.#page.readPacked(name)),
    };
    expose(side, worker);
    return { worker, remote: wrap<WorkerSide>(worker) };
  }

  /** A worker that waits for a slow host is not hung. */
  #whileReading<Value>(reading: Promise<Value>): Promise<Value> {
    this.#reads++;
    return reading.finally(() => this.#reads--);
  }

  /** Counts ticks, not time, so that an app coming back from the background does not find its workers hung. */
  #check(): void {
    const [oldest] = this.#jobs.values();
    if (!oldest) {
      clearInterval(this.#watch);
      this.#watch = undefined;
    } else if (this.#reads === 0) {
      const isInTheWay = oldest.signal.aborted && this.#jobs.size > 1;
      if (++this.#silentSeconds >= (isInTheWay ? UNWANTED_SECONDS : oldest.patience.seconds))
        this.#replace(oldest.patience.failure);
    }
  }

  /** The oldest job takes the blame. The others start again on a new worker. */
  #replace(failure: ViewerFailure): void {
    this.#terminate();
    [...this.#jobs].forEach(([id, job], position) => {
      if (position === 0 || job.signal.aborted) job.finish(failure);
      else this.#send(id);
    });
  }

  #terminate(): void {
    this.#current?.then(({ worker }) => worker.terminate()).catch(() => {});
    this.#current = null;
    this.#silentSeconds = 0;
    this.#renewal.countFromNow();
  }
}
