import { useEffect, useState } from 'react';

import type { HtmlViewProps } from '../../../src/services/device';
import { installSystemFont } from './system-font';

export function HtmlView({ html, onLinkPress, onScroll, accessibilityLabel }: HtmlViewProps) {
  const [page, setPage] = useState<Document | null>(null);

  useEffect(() => {
    if (page !== null) installSystemFont(page);
  }, [page]);

  useEffect(() => {
    if (page === null) return;
    const controller = new AbortController();
    const reportLinkPress = (event: MouseEvent) => {
      const url = (event.target as Element).closest('[href]')?.getAttribute('href');
      if (typeof url !== 'string') return;
      event.preventDefault();
      onLinkPress(url);
    };
    const reportScroll = () => onScroll?.(page.defaultView?.scrollY ?? 0);
    page.addEventListener('click', reportLinkPress, { signal: controller.signal });
    page.addEventListener('scroll', reportScroll, { signal: controller.signal });
    return () => controller.abort();
  }, [page, onLinkPress, onScroll]);

  // The same origin lets this component listen to the page, which itself can run no script.
  return (
    <iframe
      key={html}
      title={accessibilityLabel}
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={(event) => setPage(event.currentTarget.contentDocument)}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
