import { useQuery } from '@tanstack/react-query';
import { useImperativeHandle, useReducer, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PdfFrameProps } from '../../types/signatures';
import { readFramePage } from './readFramePage';

/** Gives the page an origin, which its worker needs. Nothing is ever fetched from it. */
const BASE_URL = 'https://pdf.glassine.invalid/';

export function PdfFrame({ ref, label, inert, onMessage }: PdfFrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  // The system may end a web view's process to free memory. A new one says "ready" again.
  const [generation, restart] = useReducer((count: number) => count + 1, 0);
  const { data: html } = useQuery({
    queryKey: ['pdfFramePage'],
    queryFn: readFramePage,
    staleTime: 'static',
    networkMode: 'always',
  });

  useImperativeHandle(
    ref,
    () => ({
      post: (text) =>
        webView.current?.injectJavaScript(`window.postMessage(${JSON.stringify(text)}); true;`),
    }),
    [],
  );

  if (!html) return null;
  return (
    <WebView
      key={generation}
      ref={webView}
      aria-label={label}
      aria-hidden={inert}
      source={{ html, baseUrl: BASE_URL }}
      incognito
      scrollEnabled={false}
      keyboardDisplayRequiresUserAction={false}
      setBuiltInZoomControls={false}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      style={styles.page}
      containerStyle={[StyleSheet.absoluteFill, inert && styles.inert]}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
  inert: { pointerEvents: 'none' },
});
