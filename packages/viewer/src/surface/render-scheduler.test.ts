import { expect, test } from 'vitest';
import { RenderScheduler } from './render-scheduler.ts';

function rig(start: { isAtRest: boolean; strips: number; tiles?: boolean }) {
  const state = { viewKey: 'a', tiles: false, ...start };
  let done: string[] = [];
  let waiting: ((now: number) => void) | null = null;
  const scheduler = new RenderScheduler(
    {
      draw: () => ({ ...state }),
      plan: () => (done.push('plan'), state.tiles),
      showNextStrip: () => state.strips > 0 && (done.push('strip'), --state.strips === 0),
      hasStripsWaiting: () => state.strips > 0,
      isAnimating: () => !state.isAtRest,
      idle: () => void done.push('idle'),
    },
    { request: (run) => ((waiting = run), 1), cancel: () => (waiting = null), now: () => 0 },
  );
  const take = () => {
    const jobs = done.join('+') || '-';
    done = [];
    return jobs;
  };
  /** Runs an animation frame for each letter, which names the view. */
  const frames = (views: string) =>
    [...views]
      .map((viewKey) => {
        const run = waiting;
        [state.viewKey, waiting] = [viewKey, null];
        run?.(0);
        return run ? take() : 'asleep';
      })
      .join(' ');
  scheduler.requestRender();
  return { scheduler, frames, take };
}

test('in motion a frame has one large job: a new view, a plan or a strip', () => {
  const { frames } = rig({ isAtRest: false, strips: 9 });
  expect(frames('aabbb')).toBe('plan strip - plan strip');
  expect(frames('cdef')).toBe('- plan - plan');
});

test('in motion, finished work and a completed picture are planned for in the next frame', () => {
  const { scheduler, frames, take } = rig({ isAtRest: false, strips: 2 });
  expect(frames('aa')).toBe('plan strip');
  scheduler.workFinished();
  expect(take()).toBe('-');
  expect(frames('aaaa')).toBe('plan strip plan -');
});

test('a plan with tiles follows the camera in every frame', () => {
  expect(rig({ isAtRest: false, strips: 0, tiles: true }).frames('aab')).toBe('plan plan plan');
});

test('at rest it shows what waits and then sleeps, and finished work needs no animation frame', () => {
  const { scheduler, frames, take } = rig({ isAtRest: true, strips: 2 });
  expect(frames('aaaa')).toBe('plan+strip plan+strip plan+idle asleep');
  scheduler.workFinished();
  expect(take()).toBe('plan+idle');
});

test('nothing runs once it has stopped', () => {
  const { scheduler, frames, take } = rig({ isAtRest: true, strips: 2 });
  scheduler.stop();
  scheduler.workFinished();
  scheduler.requestRender();
  expect([take(), frames('a')]).toEqual(['-', 'asleep']);
});
