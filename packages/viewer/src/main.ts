import { createBridge } from './bridge/bridge.ts';
import { pageTransport } from './bridge/page-transport.ts';
import { createEngine, createJobHandlers } from './engine/index.ts';
import { createSurface } from './surface/index.ts';

const bridge = createBridge(pageTransport());
const engine = createEngine(bridge.read, bridge.keptText);
const jobs = createJobHandlers(engine, bridge.emit);
const surface = createSurface(document.body, engine, bridge.emit);
bridge.serve({
  ...jobs,
  ...surface,
  async readLabels(params, signal) {
    const answer = await jobs.readLabels(params, signal);
    await surface.rereadText(null, signal);
    return answer;
  },
});
