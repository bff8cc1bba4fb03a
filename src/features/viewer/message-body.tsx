import { type ReactNode, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { Animated, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { buildDocument } from '../../core/html/build-document';
import type { RenderedBody } from '../../core/html/render-body';
import { parseLinkUrl } from '../../core/html/urls';
import { useServices } from '../../services/services';
import { ScreenBodyContext } from '../../ui/screen/contexts';
import { useTheme } from '../../ui/theme';
import { LinkSheet } from './link-sheet';

interface MessageBodyProps {
  body: RenderedBody;
  header: ReactNode;
  renderFooter: (isScrolled: boolean) => ReactNode;
}

/** The scroll offset past which the user is reading, and the footer should make room. */
const SCROLLED_OFFSET = 120;

const getHeight = (event: LayoutChangeEvent) => Math.round(event.nativeEvent.layout.height);

/**
 * Without JavaScript a web view cannot report its height, so it fills the screen and scrolls itself.
 * The header and footer are native views over blank space in the document, where mail can neither
 * restyle nor cover them, and they follow its scroll offset.
 */
export function MessageBody({ body, header, renderFooter }: MessageBodyProps) {
  const { HtmlView } = useServices().device;
  const { colors, textScale } = useTheme();
  const safeAreaInset = useContext(ScreenBodyContext).bottomInset;
  const [topInset, setTopInset] = useState(0);
  const [bottomInset, setBottomInset] = useState(0);
  const [linkUrl, setLinkUrl] = useState<URL | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [scrollOffset] = useState(() => new Animated.Value(0));

  const html = useMemo(() => {
    const themeColors = {
      background: colors.surface,
      text: colors.textPrimary,
      secondaryText: colors.textSecondary,
      link: colors.accent,
      fill: colors.fill,
    };
    return buildDocument(body, { themeColors, fontScale: textScale, topInset, bottomInset });
  }, [body, colors, textScale, topInset, bottomInset]);

  useEffect(() => {
    const listenerId = scrollOffset.addListener(({ value }) =>
      setIsScrolled(value > SCROLLED_OFFSET),
    );
    return () => scrollOffset.removeListener(listenerId);
  }, [scrollOffset]);
  // A new document starts at the top without reporting a scroll.
  useEffect(() => scrollOffset.setValue(0), [html, scrollOffset]);
  const trackScroll = useCallback(
    (offsetY: number) => scrollOffset.setValue(offsetY),
    [scrollOffset],
  );
  const showLink = useCallback((url: string) => setLinkUrl(parseLinkUrl(url)), []);

  const transform = [
    { translateY: scrollOffset.interpolate({ inputRange: [0, 1], outputRange: [0, -1] }) },
  ];
  return (
    <View style={[styles.container, { marginBottom: safeAreaInset }]}>
      <Animated.View
        onLayout={(event) => setTopInset(getHeight(event))}
        style={[styles.overlay, styles.header, { backgroundColor: colors.surface, transform }]}
      >
        {header}
      </Animated.View>
      <HtmlView
        html={html}
        accessibilityLabel="Message text"
        onLinkPress={showLink}
        onScroll={trackScroll}
      />
      <View
        onLayout={(event) => setBottomInset(getHeight(event))}
        style={[styles.overlay, styles.footer]}
      >
        {renderFooter(isScrolled)}
      </View>
      <LinkSheet url={linkUrl} onClose={() => setLinkUrl(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  header: { top: 0 },
  footer: { bottom: 0 },
});
