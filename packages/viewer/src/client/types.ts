import type { z } from 'zod';
import type {
  ByteRange,
  EncodedBytes,
  Encoding,
  KeptText,
  ParamsOf,
  ResultOf,
  ToViewer,
  viewerCalls,
  viewerEvents,
} from '../protocol/index.ts';

export type CallName = keyof typeof viewerCalls;
export type CallParams<Name extends CallName> = ParamsOf<(typeof viewerCalls)[Name]>;
export type CallResult<Name extends CallName> = ResultOf<(typeof viewerCalls)[Name]>;

/** The viewer's own events, and `stopped`: it died, and whatever it showed is gone. */
export type Events = { [Name in keyof typeof viewerEvents]: z.infer<(typeof viewerEvents)[Name]> } & { stopped: null };

/** What a platform gives the client. */
export interface ViewerHost {
  /** Shorter than asked for at the end of the file. */
  read(range: ByteRange, encoding: Encoding): Promise<EncodedBytes>;
  keptText: KeptText;
  /** Replaces a dead viewer page with a new one, which then attaches. */
  remount(): void;
}

/** One load of the viewer page. After it has been replaced, all that it says is dropped. */
export interface ViewerLink {
  receive(text: unknown): void;
  /** Its process died. */
  lost(): void;
}

export interface ViewerClient {
  /** Waits for the viewer to be ready, and fails with a `ViewerFailure`. */
  call<Name extends CallName>(name: Name, params: CallParams<Name>, signal?: AbortSignal): Promise<CallResult<Name>>;
  /** Returns the way to stop listening. */
  on<Name extends keyof Events>(name: Name, listener: (payload: Events[Name]) => void): () => void;
  attach(send: (message: string | ToViewer) => void): ViewerLink;
  /** Gives up on the present page. The next call gets a new one. */
  discard(): void;
}
