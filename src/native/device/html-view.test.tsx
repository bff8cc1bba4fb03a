import { act, render, screen } from '@testing-library/react-native';

import { HtmlView } from './html-view';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const getWebView = () => screen.getByLabelText('Message');

function renderHtmlView() {
  const handlers = { onLinkPress: jest.fn(), onScroll: jest.fn() };
  render(<HtmlView html="<p>Hello</p>" accessibilityLabel="Message" {...handlers} />);
  return handlers;
}

it('disables scripts, storage and every load that bypasses the navigation handler', () => {
  renderHtmlView();

  expect(getWebView().props).toMatchObject({
    javaScriptEnabled: false,
    originWhitelist: ['*'],
    setSupportMultipleWindows: false,
    allowsLinkPreview: false,
    dataDetectorTypes: ['none'],
    incognito: true,
    cacheEnabled: false,
    domStorageEnabled: false,
    allowFileAccess: false,
  });
});

it.each(['about:blank', 'about:blank#top'])('loads the document URL %s', (url) => {
  const { onLinkPress } = renderHtmlView();

  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(true);
  expect(onLinkPress).not.toHaveBeenCalled();
});

it.each(['https://example.com/about:blank', 'data:text/html,a'])(
  'reports %s instead of loading it',
  (url) => {
    const { onLinkPress } = renderHtmlView();

    expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(onLinkPress).toHaveBeenCalledWith(url);
  },
);

it('reports the vertical scroll offset', () => {
  const { onScroll } = renderHtmlView();

  getWebView().props.onScroll({ nativeEvent: { contentOffset: { x: 5, y: 120 } } });

  expect(onScroll).toHaveBeenCalledWith(120);
});

it('replaces the view after its content process ends', () => {
  renderHtmlView();
  const firstView = getWebView();

  act(() => firstView.props.onContentProcessDidTerminate());

  expect(getWebView() === firstView).toBe(false);
});
