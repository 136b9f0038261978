/** The WebAssembly that the build makes from ../assembly, as base64. */
declare const binary: string;
export default binary;
