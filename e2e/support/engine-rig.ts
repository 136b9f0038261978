import { statSync } from 'node:fs';
import { extname } from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import type { Picture } from '@reader/pages';
import { type BookFile, PACK_PATH } from '@reader/viewer/protocol';
import { buildPack, buildPage } from '../../tools/build/viewer.ts';
import type { PageView } from './engine-rig.page.ts';

export interface EngineRig {
  add(path: string, password?: string): Promise<BookFile>;
  paint(view: PageView): Promise<Picture>;
}

let built: Promise<{ html: string; pack: Buffer }> | undefined;

async function build(): NonNullable<typeof built> {
  const pack = await buildPack();
  return { html: await buildPage(`${import.meta.dirname}/engine-rig.page.ts`, pack), pack: pack.bytes };
}

export async function decodeImage(source: string | Buffer): Promise<Picture> {
  const image = await loadImage(source);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return { data: context.getImageData(0, 0, image.width, image.height).data, width: image.width, height: image.height };
}

/** Loads the engine alone into `page`, under the viewer's own policy. Scripts reach it as `window.rig`. */
export async function openEngineRig(page: Page): Promise<EngineRig> {
  const { html, pack } = await (built ??= build());
  const address = 'https://reader.invalid/';
  await page.route(address, (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await page.goto(address);

  async function hand(path: string, file: Parameters<Page['setInputFiles']>[1]): Promise<void> {
    await page.setInputFiles('input', file);
    await page.evaluate((name) => void window.rig.keepChosenFile(name), path);
  }
  await hand(PACK_PATH, { name: 'pack', mimeType: 'application/octet-stream', buffer: pack });

  return {
    async add(path, password) {
      await hand(path, path);
      return { path, size: statSync(path).size, format: extname(path) === '.pdf' ? 'pdf' : 'djvu', password };
    },
    paint: async (view) => decodeImage(await page.evaluate((asked) => window.rig.paint(asked), view)),
  };
}
