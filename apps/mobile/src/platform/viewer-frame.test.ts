import { runInNewContext } from 'node:vm';
import { createElement } from 'react';
import { renderToString } from 'react-dom/server';
import type { WebViewProps } from 'react-native-webview';
import { expect, test, vi } from 'vitest';
import { ViewerFrame } from './viewer-frame';

const WebView = vi.hoisted(() => vi.fn((_: WebViewProps) => null));
vi.mock('react-native-webview', () => ({ WebView }));
vi.mock('react-native', () => ({ StyleSheet: { create: (styles: object) => styles } }));
vi.stubGlobal('__DEV__', false);

function webViewProps(): WebViewProps {
  renderToString(createElement(ViewerFrame, { attach: vi.fn(), active: true, title: '' }));
  return WebView.mock.lastCall![0];
}

test('the WebView loads its own page and no other address', () => {
  const { source, onShouldStartLoadWithRequest } = webViewProps();
  const own = (source as { baseUrl: string }).baseUrl;
  const urls = [own, `${own}other`, 'https://example.invalid/', 'file:///books/a.pdf', 'intent://scan'];
  expect(urls.filter((url) => onShouldStartLoadWithRequest!({ url } as never))).toEqual([own]);
});

test.each([
  ['a current engine', { viewerStarted: true, OffscreenCanvas: Object }, true, 0],
  ['one that could not parse the viewer', {}, false, 1],
  ['iOS before 16.4', { viewerStarted: true }, true, 1],
  ['Chrome before 117', { viewerStarted: true, OffscreenCanvas: Object }, false, 1],
])('the probe judges %s', (_, globals, subgrid, reports) => {
  const postMessage = vi.fn();
  const window = { ...globals, ReactNativeWebView: { postMessage } };
  runInNewContext(webViewProps().injectedJavaScript!, { window, CSS: { supports: () => subgrid } });
  expect(postMessage.mock.calls).toEqual(Array(reports).fill(['{"kind":"too-old"}']));
});
