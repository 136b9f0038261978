import { createCanvas } from '@napi-rs/canvas';

const [BLUE, RED, GREEN, CLAY, SAND] = ['#1D5FD1', '#D62B2B', '#1A9850', '#C4704B', '#F3D9C4'];
const range = (count: number): number[] => Array.from({ length: count }, (_, i) => i);
const svg = (width: number, height: number, ...parts: string[]): string =>
  `<svg width="${width}" height="${height}">${parts.join('')}</svg>`;
const line = (points: number[][], colour: string, width = 1.8): string =>
  `<polyline points="${points.join(' ')}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
const dot = (x: number, y: number, radius: number, colour: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`;
const box = (x: number, y: number, width: number, height: number, fill: string, stroke = CLAY): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" stroke="${stroke}"/>`;

/** Plots take t and the function's value, both from 0 to 1. */
const at = (t: number, value: number): [number, number] => [10 + 260 * t, 125 - 120 * value];
const curve = (f: (t: number) => number, colour: string, width?: number): string =>
  line(
    range(201).map((i) => at(i / 200, f(i / 200))),
    colour,
    width,
  );
const plot = (axisHeight: number, ...parts: string[]): string =>
  svg(
    280,
    130,
    ...parts,
    line([at(0, 0), at(0, 1)], '#000', 1),
    line([at(0, axisHeight), at(1, axisHeight)], '#000', 1),
  );

const parabola = (t: number): number => 0.1 + 0.85 * t * t;
const through = (t0: number, slope: number) => (t: number) => parabola(t0) + slope * (t - t0);
const hill = (t: number): number => 0.45 + 0.3 * Math.sin(5 * t) + 0.2 * t;
const harmonics = (count: number) => (t: number) =>
  0.5 + 0.45 * range(count).reduce((sum, k) => sum + Math.sin((2 * k + 1) * 3 * Math.PI * t) / (2 * k + 1), 0);

function halves(): string {
  let [x, y, width, height] = [1, 1, 130, 130];
  const pieces = range(9).map((step) => {
    if (step % 2) height /= 2;
    else width /= 2;
    const piece = box(x, y, width, height, step % 2 ? '#FFF' : SAND);
    if (step % 2) y += height;
    else x += width;
    return piece;
  });
  return svg(132, 132, box(1, 1, 130, 130, CLAY), ...pieces);
}

/** A continuous-tone picture, which night mode must not turn into a negative. */
function sphere(): string {
  const canvas = createCanvas(720, 420);
  const context = canvas.getContext('2d');
  const fill = (gradient: ReturnType<typeof context.createLinearGradient>, ...stops: string[]): void => {
    stops.forEach((colour, i) => gradient.addColorStop(i / (stops.length - 1), colour));
    context.fillStyle = gradient;
    context.fill();
    context.beginPath();
  };
  context.rect(0, 0, 720, 420);
  fill(context.createLinearGradient(0, 0, 90, 420), '#3C78B4', '#9CC3DE', '#C9B98F', '#8A7440');
  context.filter = 'blur(14px)';
  context.ellipse(430, 350, 170, 30, 0, 0, 2 * Math.PI);
  fill(context.createLinearGradient(280, 0, 600, 0), '#4A3000', '#7A6230');
  context.filter = 'none';
  context.arc(350, 205, 150, 0, 2 * Math.PI);
  fill(context.createRadialGradient(295, 145, 6, 330, 185, 185), '#FFE9CF', '#E8874A', '#B5481C', '#5E1A06');
  return `<img width="240" height="140" src="${canvas.toDataURL('image/jpeg')}">`;
}

const seed = (i: number): string => {
  const [radius, angle] = [5.2 * Math.sqrt(i), i * Math.PI * (3 - Math.sqrt(5))];
  return dot(110 + radius * Math.cos(angle), 110 + radius * Math.sin(angle), 1.6 + i / 190, CLAY);
};

export const figures: Record<string, string> = {
  spiral: svg(220, 220, ...range(400).map(seed)),
  pebbles: svg(
    140,
    120,
    ...range(6).flatMap((row) => range(7).map((i) => dot(10 + 20 * i, 10 + 20 * row, 7, i <= row ? CLAY : BLUE))),
  ),
  halves: halves(),
  band: plot(
    0,
    box(10, 56, 260, 18, SAND, SAND),
    ...range(24).map((n) => dot(...at((n + 1) / 25, 0.5 + 0.45 * (-0.84) ** n), 2.6, BLUE)),
  ),
  tangent: plot(
    0,
    curve(through(0.3, 1), GREEN, 1),
    curve(through(0.3, 0.76), GREEN, 1),
    curve(through(0.3, 0.51), RED),
    curve(parabola, BLUE),
  ),
  strips: plot(
    0,
    ...range(13).map((i) => box(...at(i / 13, hill((i + 0.5) / 13)), 20, 120 * hill((i + 0.5) / 13), SAND)),
    curve(hill, BLUE),
  ),
  sphere: sphere(),
  waves: plot(
    0.5,
    curve((t) => 0.5 + 0.45 * Math.sin(12 * t), BLUE),
    curve((t) => 0.5 + 0.45 * Math.cos(12 * t), RED),
  ),
  square: plot(0.5, curve(harmonics(1), GREEN, 1), curve(harmonics(2), RED, 1), curve(harmonics(8), BLUE)),
};
