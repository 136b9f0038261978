import type { Picture } from '@reader/pages';

export function toPpm({ width, height, data }: Picture): Buffer {
  const header = `P6\n${width} ${height}\n255\n`;
  const ppm = Buffer.allocUnsafe(header.length + width * height * 3);
  for (let from = 0, to = ppm.write(header); to < ppm.length; from++) {
    ppm[to++] = data[from++]!;
    ppm[to++] = data[from++]!;
    ppm[to++] = data[from++]!;
  }
  return ppm;
}
