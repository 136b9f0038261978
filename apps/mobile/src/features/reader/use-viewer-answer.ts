import type { CallResult } from '@reader/viewer/client';
import { useEffect, useState } from 'react';
import { failureText } from '@/features/viewer/failure-text';

type Image = CallResult<'sheetImage'>;

export const imageSource = ({ type, base64 }: Image): { uri: string } => ({ uri: `data:${type};base64,${base64}` });

/** Runs `load` whenever it changes, dropping the one before. The last value stays until the next arrives. */
export function useViewerAnswer<Value>(load: (signal: AbortSignal) => Promise<Value>): {
  value?: Value;
  failure?: string;
} {
  const [state, setState] = useState<{ value?: Value; failure?: string }>({});
  useEffect(() => {
    const controller = new AbortController();
    load(controller.signal).then(
      (value) => controller.signal.aborted || setState({ value }),
      (error: unknown) => controller.signal.aborted || setState({ failure: failureText(error) }),
    );
    return () => controller.abort();
  }, [load]);
  return state;
}
