import { createBridge } from './bridge/bridge.ts';
import { pageTransport } from './bridge/page-transport.ts';

const bridge = createBridge(pageTransport());
bridge.serve({});
