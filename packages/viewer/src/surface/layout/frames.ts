export { frameKey } from '@reader/pages';
export { Findings } from '../../engine/findings.ts';
export { Frames } from '../../engine/frames.ts';
