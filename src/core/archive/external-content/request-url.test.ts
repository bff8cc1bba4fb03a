import { toRequestUrl } from './request-url';

describe('toRequestUrl', () => {
  it.each([
    ['http://cdn.example.com/a.png?b=1#c', 'https://cdn.example.com/a.png?b=1'],
    ['http://cdn.example.com:80/a.png', 'https://cdn.example.com/a.png'],
    ['https://1.example.com:8443/a.png', 'https://1.example.com:8443/a.png'],
  ])('turns %s into %s', (url, expectedUrl) => {
    expect(toRequestUrl(url).href).toBe(expectedUrl);
  });

  it.each([
    'http://192.0.2.1/',
    'http://192.0.2.1./',
    'http://3221225985/',
    'http://0xc0.0x0.0x2.0x1/',
    'http://%31%39%32.0.2.1/',
    'http://[2001:db8::1]/',
    'http://localhost/',
    'http://LOCALHOST.:8080/',
    'http://app.localhost/',
    'http://printer.local/',
    'http://router/',
    'http://router.home.arpa/',
    'http://cdn.example.com@192.0.2.1/',
    'http://user:password@cdn.example.com/',
    'file://cdn.example.com/a.png',
  ])('refuses %s', (url) => {
    expect(toRequestUrl(url)).toBeNull();
  });
});
