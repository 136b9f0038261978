import { fileNameInUrl, isWebAddress, mayBeBookFile } from '@reader/core';
import { openURL } from 'expo-linking';
import { Redirect, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';
import { requestedPage } from '@/platform/web-page';
import { ask, Button, EmptyState, goBack, IconButton, ProgressBar, Screen, useColours } from '@/ui';
import * as strings from '@/ui/strings';
import { importFromWeb } from './import-from-web';

const words = strings.online.browser;
const HEAD_TIMEOUT_MS = 8000;

/** An address such as a wiki's `File:Book.djvu` is a page about a book. Without an answer, take it for the file. */
async function isPage(url: string): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), HEAD_TIMEOUT_MS);
  const answer = await fetch(url, { method: 'HEAD', signal: controller.signal }).catch(() => null);
  clearTimeout(timer);
  return Boolean(answer?.ok && answer.headers.get('Content-Type')?.startsWith('text/html'));
}

/** A page can start a download by itself, so the reader is asked. */
async function offerImport(url: string): Promise<void> {
  const answers = [
    { value: false, label: strings.common.cancel },
    { value: true, label: words.importAnswer, kind: 'primary' as const },
  ];
  if (await ask({ title: words.importQuestion, text: fileNameInUrl(url), answers })) importFromWeb(url);
}

export function BrowserScreen(): ReactElement {
  const colours = useColours();
  const webView = useRef<WebView>(null);
  const [source] = useState({ uri: requestedPage.url });
  const [shown, setShown] = useState({ url: source.uri, canGoBack: false });
  const [progress, setProgress] = useState(0);
  // A new key replaces a web view whose process has died.
  const [generation, setGeneration] = useState(0);
  const knownPages = useRef(new Set([source.uri]));

  useFocusEffect(
    useCallback(() => {
      if (!shown.canGoBack) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => (webView.current?.goBack(), true));
      return () => listener.remove();
    }, [shown.canGoBack]),
  );

  async function importOrShow(url: string): Promise<void> {
    if (!(await isPage(url))) return offerImport(url);
    knownPages.current.add(url);
    webView.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
  }

  /** Android gives downloads to the system without telling the app, so books are caught here, by their address. */
  function mayLoad({ url, isTopFrame }: ShouldStartLoadRequest): boolean {
    if (isTopFrame === false) return true;
    if (!isWebAddress(url)) return false;
    if (!mayBeBookFile(url) || knownPages.current.has(url)) return true;
    void importOrShow(url);
    return false;
  }

  if (source.uri === '') return <Redirect href="/discover" />;
  const restart = (): void => setGeneration(generation + 1);
  return (
    <Screen
      title={isWebAddress(shown.url) ? new URL(shown.url).hostname : ''}
      onBack={goBack}
      actions={
        <>
          <IconButton
            icon="arrow-undo-outline"
            label={words.previous}
            disabled={!shown.canGoBack}
            onPress={() => webView.current?.goBack()}
          />
          <IconButton icon="download-outline" label={words.import} onPress={() => importFromWeb(shown.url)} />
          <IconButton
            icon="open-outline"
            label={words.outside}
            onPress={() => void openURL(shown.url).catch(console.warn)}
          />
        </>
      }
    >
      <View style={progress >= 1 && styles.hidden}>
        <ProgressBar label={words.loading} value={progress} height={2} />
      </View>
      <WebView
        key={generation}
        ref={webView}
        source={source}
        // An address outside this list would be handed to another app unasked, so `mayLoad` filters instead.
        originWhitelist={['*']}
        setSupportMultipleWindows={false}
        sharedCookiesEnabled
        mediaCapturePermissionGrantType="deny"
        allowsBackForwardNavigationGestures
        onShouldStartLoadWithRequest={mayLoad}
        onFileDownload={({ nativeEvent }) => void offerImport(nativeEvent.downloadUrl)}
        onNavigationStateChange={({ url, canGoBack }) => setShown({ url, canGoBack })}
        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
        onRenderProcessGone={restart}
        onContentProcessDidTerminate={restart}
        renderError={(_domain, _code, description) => (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colours.background }]}>
            <EmptyState icon="cloud-offline-outline" title={words.failed} text={description}>
              <Button label={strings.common.retry} onPress={() => webView.current?.reload()} />
            </EmptyState>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
