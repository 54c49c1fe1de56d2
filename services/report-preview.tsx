import { WebView } from 'react-native-webview';

import type { ReportPreviewProps } from '@/lib/reports/printer';

/** react-native-webview requires this whitelist for an inline HTML source. */
const ALL_ORIGINS = ['*'];

/** The document's viewport meta tag fits the page to the view; pinch and double tap zoom natively. */
export function ReportPreview({ html, label, onError }: ReportPreviewProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      javaScriptEnabled={false}
      textZoom={100}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
