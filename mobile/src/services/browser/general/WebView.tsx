import type { CSSProperties, ReactNode } from 'react';
import { inertHtml } from '../../inertHtml';
import type { WebViewProps } from '../../types/views';

const fill: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  border: 0,
};

export function WebView({ label, source }: WebViewProps): ReactNode {
  if ('url' in source) return <iframe title={label} src={source.url} style={fill} />;
  return <iframe title={label} sandbox="" srcDoc={inertHtml(source.html)} style={fill} />;
}
