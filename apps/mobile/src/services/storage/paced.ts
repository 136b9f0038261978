const INTERVAL_MS = 100;

/** A transfer reports every few kilobytes, far more often than a screen should be drawn. */
export function paced(report: (done: number) => void): (done: number) => void {
  let last = 0;
  return (done) => {
    if (Date.now() - last < INTERVAL_MS) return;
    last = Date.now();
    report(done);
  };
}
