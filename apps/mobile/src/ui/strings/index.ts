// The string catalogue: `import * as strings from '@/ui/strings'`.
export { common } from './common';
export { library } from './library';
export { viewer } from './viewer';
export { importing } from './importing';
export { sync } from './sync';
export { reader } from './reader';
export { reflow } from './reflow';
export { editors } from './editors';
export { online } from './online';
export { recognition } from './recognition';
export { storage } from './storage';
export { annotations } from './annotations';
export { lookup } from './lookup';
export { summary } from './summary';
