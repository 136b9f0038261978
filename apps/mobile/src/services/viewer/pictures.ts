import type { CallParams, CallResult } from '@reader/viewer/client';
import { defineQuery } from '@/data';
import { viewer } from './viewer';

export const imageSource = ({ type, base64 }: CallResult<'sheetImage'>): { uri: string } => ({
  uri: `data:${type};base64,${base64}`,
});

/** A page of the book on show. */
export const usePageImage = defineQuery({
  name: 'pageImage',
  load: (request: CallParams<'pageImage'>, signal) => viewer.call('pageImage', request, signal),
});
