import { statSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import type { Point } from '@reader/pages';
import { SPLIT } from './support/viewer-host/fixture.ts';
import { showing } from './support/viewer-host/index.ts';
import { hasWebKit, startWebKitViewer } from './support/webkit.ts';

/** WebKitGTK's driver sends no touches, so these pointer events are made in the page. */
const pointers = (type: 'down' | 'move' | 'up', ...points: Point[]): string => `
  ${JSON.stringify(points)}.forEach(({ x, y }, at) =>
    document.querySelector('.stage').dispatchEvent(new PointerEvent('pointer${type}', {
      pointerId: at + 1, pointerType: 'touch', clientX: x * innerWidth, clientY: y * innerHeight })));`;

const STATE = `
  const shown = [...document.querySelectorAll('.leaf:not([hidden]) .page')];
  return {
    ...document.querySelector('.stage').dataset,
    sharp: shown.every(({ dataset }) => dataset.sharp === 'true'),
    hasTiles: shown.some((page) => page.querySelector('.tile canvas')),
    isCurled: getComputedStyle(shown[0].parentElement).clipPath.startsWith('polygon'),
    selectedLines: document.querySelectorAll('.chosen .box').length,
  };`;

test('WebKit curls, pinches and selects on a split, cropped book at night', async () => {
  test.skip(!hasWebKit && !process.env['CI'], 'WebKitGTK, its driver or xvfb is not installed');
  const { viewer, run, close } = await startWebKitViewer();
  const expectState = (state: Record<string, unknown>) =>
    expect.poll(() => run(STATE), { timeout: 60_000 }).toMatchObject(state);
  const at = (x: number, y = 0.5): Point => ({ x, y });
  try {
    const file = { path: SPLIT.path, size: statSync(SPLIT.path).size, format: 'djvu' } as const;
    await viewer.call(
      'show',
      showing(file, { ...SPLIT.choices, turnMode: 'curl' }, { place: { sheet: 1, x: 0, y: 0 } }),
    );
    await expectState({ currentPage: '3', sharp: true });

    await run(pointers('down', at(0.95, 0.8)) + pointers('move', at(0.2, 0.7)));
    await expectState({ isCurled: true, sharp: true });
    await run(pointers('up', at(0.2, 0.7)));
    await expectState({ currentPage: '4', motion: 'none', isCurled: false });

    await run(
      pointers('down', at(0.45), at(0.55)) + pointers('move', at(0.3), at(0.7)) + pointers('up', at(0.3), at(0.7)),
    );
    await expectState({ zoom: expect.stringMatching(/^(3\.9|4\.0)/), motion: 'none', sharp: true, hasTiles: true });

    const { rect } = (await viewer.call('words', { file, sheet: 1 })).find(({ text }) => text === 'geometric')!;
    await viewer.call('spotlight', { sheet: 1, rects: [rect] });
    await expectState({ motion: 'none', sharp: true });
    const word = await run<Point>(`
      const { x, y, width, height } = document.querySelector('.lit .box').getBoundingClientRect();
      return { x: (x + width / 2) / innerWidth, y: (y + height / 2) / innerHeight };`);
    const selected = new Promise((resolve) => viewer.on('selected', resolve));
    await run(pointers('down', word));
    expect(await selected).toMatchObject({ text: 'geometric' });
    await expectState({ selectedLines: 1 });
  } finally {
    await close();
  }
});
