import { createViewerClient, type Events, type ViewerClient } from '@reader/viewer/client';
import { PACK_PATH, viewerEvents } from '@reader/viewer/protocol';
import { viewerHtml } from '../../../apps/mobile/generated/viewer-html.ts';
import { keptInMemory, type KeptInMemory } from '../kept-text.ts';

declare global {
  interface Window {
    viewer: ViewerClient;
    bookBytesRead: number;
    keptText: KeptInMemory;
    /** Every event so far, oldest first. */
    heard: { name: keyof Events; payload: unknown }[];
  }
}

const files = new Map<string, Promise<Blob>>();

window.heard = [];
window.bookBytesRead = 0;
window.keptText = keptInMemory();
window.viewer = createViewerClient({
  keptText: window.keptText,
  async read({ path, offset, length }, encoding) {
    const file = files.get(path) ?? fetch(`/file?${new URLSearchParams({ path })}`).then((answer) => answer.blob());
    files.set(path, file);
    if (path !== PACK_PATH) window.bookBytesRead += length;
    const bytes = new Uint8Array(await (await file).slice(offset, offset + length).arrayBuffer());
    // Phones encode natively too.
    return encoding === 'base64' ? (bytes as Uint8Array & { toBase64(): string }).toBase64() : bytes;
  },
  remount: () => location.reload(),
});
for (const name of Object.keys(viewerEvents) as (keyof Events)[]) {
  window.viewer.on(name, (payload) => window.heard.push({ name, payload }));
}

// With no sandbox the frame shares this page's process, and so its CPU throttling and its performance entries.
const frame = Object.assign(document.createElement('iframe'), { title: 'Book pages', srcdoc: viewerHtml });
frame.style.cssText = 'position:fixed;inset:0;width:100%;height:100%;border:0';
const link = window.viewer.attach((message) => frame.contentWindow?.postMessage(message, '*'));
addEventListener('message', ({ data }) => link.receive(data));
document.body.append(frame);
frame.focus();
