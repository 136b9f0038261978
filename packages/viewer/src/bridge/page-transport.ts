import type { Transport } from './bridge.ts';

declare global {
  interface Window {
    /** Put there by react-native-webview. */
    ReactNativeWebView?: { postMessage(text: string): void };
    /** A phone looks for this after loading: a WebView that is too old never sets it. */
    viewerStarted?: true;
  }
}

/** Talks to the phone's WebView host where there is one, and otherwise to the page around this iframe. */
export function pageTransport(): Transport {
  const phone = window.ReactNativeWebView;
  return {
    encoding: phone ? 'base64' : 'binary',
    post: (text) => (phone ? phone.postMessage(text) : window.parent.postMessage(text, '*')),
    listen(listener) {
      const receive = ({ source, data }: MessageEvent): void => {
        if (source === null || source === window.parent) listener(data);
      };
      // Android dispatches on the document without bubbling, and iOS on the window: capturing hears both.
      window.addEventListener('message', receive, true);
      window.viewerStarted = true;
    },
  };
}
