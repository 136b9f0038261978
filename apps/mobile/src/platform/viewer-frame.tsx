import type { ViewerClient, ViewerLink } from '@reader/viewer/client';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { viewerHtml } from '../../generated/viewer-html';

export interface ViewerFrameProps {
  attach: ViewerClient['attach'];
  /** Whether a book is being read in it. */
  active: boolean;
  title: string;
}

/** An https origin gives the page a secure context, and this name never resolves. */
const BASE_URL = 'https://reader.invalid/';
const source = { html: viewerHtml, baseUrl: BASE_URL };
/** A list, since Android's view fails on a single word. */
const NO_DETECTORS: ['none'] = ['none'];

/**
 * In ES5, since it must run where the viewer's own script can't even be parsed. OffscreenCanvas came with iOS 16.4
 * and subgrid with Chrome 117, the oldest engines that the viewer is built for.
 */
const REPORT_IF_TOO_OLD = `
  if (!window.viewerStarted || !window.OffscreenCanvas || !CSS.supports('grid-template-rows', 'subgrid')) {
    window.ReactNativeWebView.postMessage('{"kind":"too-old"}');
  }
  true;`;

/** One load of the viewer page. Give it a new key to replace one that has died. */
export function ViewerFrame({ attach }: ViewerFrameProps): ReactElement {
  const webView = useRef<WebView>(null);
  const link = useRef<ViewerLink>(null);

  useLayoutEffect(() => {
    const attached = attach((message) => webView.current?.postMessage(message as string));
    link.current = attached;
    return attached.lost;
  }, [attach]);

  const lost = (): void => link.current?.lost();

  return (
    <WebView
      ref={webView}
      source={source}
      style={styles.webView}
      injectedJavaScript={REPORT_IF_TOO_OLD}
      onMessage={({ nativeEvent }) => link.current?.receive(nativeEvent.data)}
      onRenderProcessGone={lost}
      onContentProcessDidTerminate={lost}
      // An address outside the whitelist would be handed to another app, so all are let in and refused here.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DETECTORS}
      // The viewer scrolls, zooms and selects by itself.
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      textInteractionEnabled={false}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      webviewDebuggingEnabled={__DEV__}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
