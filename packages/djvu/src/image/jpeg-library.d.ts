/** The part of pdf.js's stand-alone image decoders that is used. They ship without types. */
declare module 'pdfjs-dist/legacy/image_decoders/pdf.image_decoders.mjs' {
  export const VerbosityLevel: { ERRORS: number };
  export function setVerbosityLevel(level: number): void;

  export class JpegImage {
    /** Reads only the headers. Null for four colour components. */
    static canUseImageDecoder(data: Uint8Array): { width: number; height: number } | null;
    parse(data: Uint8Array): void;
    /** One byte a pixel for a grey picture, otherwise red, green and blue. */
    getData(size: { width: number; height: number }): Uint8ClampedArray;
  }
}
