import { type ReactElement, useEffect, useLayoutEffect, useRef } from 'react';
import { viewerHtml } from '../../generated/viewer-html';
import type { ViewerFrameProps } from './viewer-frame';

/** Keys turn pages only while the frame has the focus, and no event tells when a closing panel has dropped it. */
function holdFocus(frame: HTMLIFrameElement): () => void {
  const ended = new AbortController();
  // Taking the focus blurs this window, at which react-native-web cancels any press or drag.
  let isPressed = false;
  for (const type of ['pointerdown', 'pointerup', 'pointercancel']) {
    addEventListener(type, () => (isPressed = type === 'pointerdown'), { capture: true, signal: ended.signal });
  }
  frame.focus();
  const timer = setInterval(() => !isPressed && document.activeElement === document.body && frame.focus(), 200);
  return () => {
    ended.abort();
    clearInterval(timer);
  };
}

export function ViewerFrame({ attach, active, title }: ViewerFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    const link = attach((message) => frame.current?.contentWindow?.postMessage(message, '*'));
    const receive = ({ source, data }: MessageEvent): void => {
      if (source === frame.current?.contentWindow) link.receive(data);
    };
    // A frame that loads a second time has been sent elsewhere. One that crashes is found out by its silence.
    const element = frame.current;
    let loads = 0;
    const loaded = (): void => (++loads > 1 ? link.lost() : undefined);
    element?.addEventListener('load', loaded);
    window.addEventListener('message', receive);
    return () => {
      element?.removeEventListener('load', loaded);
      window.removeEventListener('message', receive);
      link.lost();
    };
  }, [attach]);

  useEffect(() => (active && frame.current ? holdFocus(frame.current) : undefined), [active]);

  return (
    <iframe
      ref={frame}
      title={title}
      srcDoc={viewerHtml}
      // With no origin of its own, the page can't reach the app's storage.
      sandbox="allow-scripts"
      inert={!active}
      style={{ width: '100%', height: '100%', border: 0, outline: 0, colorScheme: 'light' }}
    />
  );
}
