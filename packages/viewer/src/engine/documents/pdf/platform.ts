import { contextOf } from '../../paint/canvas.ts';
import type { ImagePainters } from './images/paint.ts';
import { isStockTextFont } from './substitute-fonts.ts';
import { createType3Text } from './type3-text.ts';

/** What pdf.js needs from where it runs: a worker in the app, or Node under `inspect`. */
export interface PdfPlatform {
  /** One of the bundled character maps, fonts or image decoders, by file name. */
  readData(name: string): Promise<Uint8Array>;
  createCanvas(width: number, height: number): OffscreenCanvas;
  decodeJpeg(file: Blob): Promise<ImageBitmap>;
  /** Makes a font known to every canvas. */
  addFont(family: string, file: Uint8Array, descriptors: FontFaceDescriptors): Promise<unknown>;
  /** Without it, glyphs are drawn as paths. */
  fonts?: FontFaceSet;
  /** Lets waiting messages in, so that a long drawing can be cancelled. */
  pause(resume: () => void): void;
  /** Frees a buffer without waiting for the garbage collector, where that can be done. */
  discard?(buffer: ArrayBuffer): void;
}

interface Surface {
  canvas: OffscreenCanvas;
  context: OffscreenCanvasRenderingContext2D | null;
}

/** Hinting takes time, and bends letters to the pixels of one zoom. */
function unhintedContextOf(canvas: OffscreenCanvas): Surface['context'] {
  const context = contextOf(canvas);
  context.textRendering = 'geometricPrecision';
  return context;
}

/** pdf.js takes these as classes. Its own use the DOM, or fetch from the network. */
export function factoriesFor(platform: PdfPlatform, painters: ImagePainters): object {
  class CanvasFactory {
    paintImage = painters.paintImage;
    paintStencil = painters.paintStencil;
    showType3Text = createType3Text(platform);
    create(width: number, height: number): Surface {
      const canvas = platform.createCanvas(width, height);
      return { canvas, context: unhintedContextOf(canvas) };
    }
    reset({ canvas }: Surface, width: number, height: number): void {
      Object.assign(canvas, { width, height });
    }
    destroy(surface: Surface): void {
      this.reset(surface, 0, 0);
    }
    getNoAlphaContext = unhintedContextOf;
  }

  /** Given "none", pdf.js applies masks and transfer functions to the pixels itself. */
  class FilterFactory {
    addFilter = (): string => 'none';
    addAlphaFilter = this.addFilter;
    addLuminosityFilter = this.addFilter;
    addKnockoutFilter = this.addFilter;
    destroy(): void {}
  }

  class BinaryDataFactory {
    async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      if (isStockTextFont(filename)) throw new Error(`${filename} has a substitute`);
      return platform.readData(filename);
    }
  }

  return { CanvasFactory, FilterFactory, BinaryDataFactory };
}
