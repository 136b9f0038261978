import { Buffer } from 'node:buffer';
import { PACK_PATH } from '@reader/viewer/protocol';
import { createElement, type Ref, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { type Bridge, createBridge } from '../../../../packages/viewer/src/bridge/bridge';

export const SHEET_COUNT = 16;
const sheets = Array.from({ length: SHEET_COUNT }, () => ({ width: 600, height: 800 }));
const metadata = { titles: [], authors: [], subjects: [], sequence: null, publisher: null, year: null };
const image = { base64: '/9j/', type: 'image/jpeg', width: 3, height: 4 };

interface ViewerPage {
  calls: { name: string; params: never }[];
  /** The first bytes of each file that it was asked to show. */
  heads: string[];
  emit: Bridge['emit'];
}

/** Each load of the viewer page so far. */
export const viewerPages: ViewerPage[] = [];

/** The viewer's real bridge, with handlers that draw nothing. Drawing is tested in browsers. */
function startViewerPage(post: (text: string) => void): (text: string) => void {
  let deliver: (text: string) => void = () => {};
  const bridge = createBridge({ encoding: 'base64', post, listen: (listener) => (deliver = listener) });
  const page: ViewerPage = { calls: [], heads: [], emit: bridge.emit };
  const answers: Record<string, (params: never) => unknown> = {
    probe: () => ({
      sheets,
      outline: [],
      metadata: { ...metadata, isbn: null, language: null },
      hasTextLayer: true,
      cover: { sheet: 0, image },
    }),
    sheetImage: () => image,
    words: () => [],
    pagesOnScreen: () => [],
    async show({ file, place }: { file: { path: string }; place: { sheet: number; x: number; y: number } }) {
      await bridge.read(PACK_PATH, 0, 1);
      page.heads.push(Buffer.from(await bridge.read(file.path, 0, 4)).toString());
      bridge.emit('moved', { place, page: place.sheet, pageCount: SHEET_COUNT, cause: 'jump' });
      return { sheets };
    },
  };
  const handlerOf = (name: string) => (params: never) => {
    page.calls.push({ name, params });
    return answers[name]?.(params) ?? null;
  };
  viewerPages.push(page);
  bridge.serve(new Proxy({}, { get: (_, name: string) => handlerOf(name) }) as never);
  return deliver;
}

interface Handle {
  postMessage(text: string): void;
}

interface Props {
  ref: Ref<Handle>;
  newSource: { html?: string; uri?: string };
  onMessage(event: { nativeEvent: { data: string } }): void;
}

function NativeWebView({ ref, ...props }: Props) {
  const deliver = useRef<Handle['postMessage']>(null);
  const post = useEffectEvent((data: string) => props.onMessage({ nativeEvent: { data } }));
  const isViewer = props.newSource.html !== undefined;
  useImperativeHandle(ref, () => ({ postMessage: (text) => queueMicrotask(() => deliver.current?.(text)) }));
  useEffect(() => {
    if (isViewer) deliver.current = startViewerPage((text) => queueMicrotask(() => post(text)));
    return () => void (deliver.current = null);
  }, [isViewer]);
  return createElement('RNCWebView', { ...props, testID: isViewer ? 'viewer' : 'web-page' });
}

/** Stands in for react-native-webview's native view, so that the library's own JavaScript runs. */
export const webViewComponent = {
  __esModule: true,
  default: NativeWebView,
  Commands: { postMessage: (view: Handle, text: string) => view.postMessage(text) },
};
