// What src/kernels.ts supplies. Each function throws.
export declare const scratchBytes: u32;
export declare const compressedBlockBytes: i32;
export declare const maskRecords: i32;
export declare const shapePixels: f64;
export declare const stampedPixels: f64;

export declare function overScratchLimit(): void;
export declare function overMaskLimit(): void;
export declare function dataRunsOut(): void;
export declare function badCompression(): void;
export declare function badMask(): void;
export declare function missingShapes(): void;
