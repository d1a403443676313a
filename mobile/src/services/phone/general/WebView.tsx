import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import { inertHtml } from '../../inertHtml';
import type { WebViewProps } from '../../types/views';

export function WebView({ label, source }: WebViewProps): ReactNode {
  const frame = {
    'aria-label': label,
    incognito: true,
    style: styles.page,
    containerStyle: StyleSheet.absoluteFill,
  };
  if ('url' in source) return <NativeWebView {...frame} source={{ uri: source.url }} />;
  return (
    <NativeWebView
      {...frame}
      source={{ html: inertHtml(source.html) }}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      // An address outside this list would be handed to the system's browser without asking us.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
