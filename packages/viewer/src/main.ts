import { createBridge } from './bridge/bridge.ts';
import { pageTransport } from './bridge/page-transport.ts';
import { createEngine, createJobHandlers } from './engine/index.ts';
import { createSurface } from './surface/index.ts';

const bridge = createBridge(pageTransport());
const engine = createEngine(bridge.read);
bridge.serve({ ...createJobHandlers(engine, bridge.emit), ...createSurface(document.body, engine, bridge.emit) });
