import { overLimit } from '../errors.ts';
import { copyInStream, copyOut, runJob } from '../kernels.ts';
import { LIMITS } from '../limits.ts';

export function expandBzz(stream: Uint8Array): Uint8Array {
  return runJob((kernels) => {
    kernels.startBzz(copyInStream(kernels, stream), stream.length);
    const start = kernels.used();
    while (kernels.expandBzzBlock()) {
      if (kernels.used() - start > LIMITS.expandedBytes) throw overLimit('a compressed chunk expands too far');
    }
    return copyOut(kernels, start);
  });
}
