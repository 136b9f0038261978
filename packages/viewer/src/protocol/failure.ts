import type { FailureCode } from './shapes.ts';

/** Crosses workers and the bridge by its code. The app words it; `message` holds the technical detail. */
export class ViewerFailure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, message: string = code) {
    super(message);
    this.code = code;
  }
}
