import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { HtmlViewProps } from '../../services/device';

// The library passes a URL outside this list to Linking.openURL without calling the handler.
const ALL_ORIGINS = ['*'];
/** The URL of the document itself, with or without a fragment. */
const DOCUMENT_URL = /^about:blank(#|%23|$)/;

export function HtmlView({ html, onLinkPress, onScroll, accessibilityLabel }: HtmlViewProps) {
  const source = useMemo(() => ({ html }), [html]);
  // The system may end the web content process in the background, which leaves the view blank.
  const [terminationCount, setTerminationCount] = useState(0);
  const remountView = () => setTerminationCount((count) => count + 1);

  function handleNavigation({ url }: WebViewNavigation): boolean {
    if (DOCUMENT_URL.test(url)) {
      return true;
    }
    onLinkPress(url);
    return false;
  }

  return (
    <WebView
      key={terminationCount}
      source={source}
      accessibilityLabel={accessibilityLabel}
      style={styles.view}
      decelerationRate={0.998}
      onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
      onContentProcessDidTerminate={remountView}
      onRenderProcessGone={remountView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleNavigation}
      // The document applies the text scale, and Android would apply it again.
      textZoom={100}
      javaScriptEnabled={false}
      // Otherwise Android opens target="_blank" in a new WebView that has no handler.
      setSupportMultipleWindows={false}
      // A link preview loads the page.
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      incognito
      cacheEnabled={false}
      domStorageEnabled={false}
      allowFileAccess={false}
    />
  );
}

const styles = StyleSheet.create({
  // The default is white, which flashes in the dark theme until the document paints.
  view: { backgroundColor: 'transparent' },
});
