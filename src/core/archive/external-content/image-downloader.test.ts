import { createFakeHttp } from '../../../../test/html/fake-http';
import { PNG_BYTES } from '../../../../test/html/images';
import { createManualClock } from '../../../../test/manual-clock';
import { ImageDownloader } from './image-downloader';

const FIRST_URL = 'https://cdn.example.com/first.png';
const SECOND_URL = 'https://cdn.example.com/second.png';

const redirectTo = (location) => ({ status: 302, headers: { location } });

function createDownloader(responses, clock = createManualClock()) {
  const http = createFakeHttp(responses);
  return { http, downloader: new ImageDownloader({ http, clock }) };
}

it('limits a request to 5 MB and 15 seconds', async () => {
  const { http, downloader } = createDownloader({ [FIRST_URL]: PNG_BYTES });

  await downloader.downloadImage(FIRST_URL);

  expect(http.requests).toMatchObject([{ maxResponseBytes: 5 * 1024 * 1024, timeoutMs: 15_000 }]);
});

it.each(['/second.png', 'http://cdn.example.com/second.png'])(
  'follows a redirect to %s over https',
  async (location) => {
    const responses = { [FIRST_URL]: redirectTo(location), [SECOND_URL]: PNG_BYTES };

    expect(await createDownloader(responses).downloader.downloadImage(FIRST_URL)).toBe(PNG_BYTES);
  },
);

it('gives a redirect only the remaining time', async () => {
  const clock = createManualClock();
  const redirectSlowly = async () => {
    clock.advanceTime(10_000);
    return redirectTo(SECOND_URL);
  };
  const { http, downloader } = createDownloader({ [FIRST_URL]: redirectSlowly }, clock);

  await downloader.downloadImage(FIRST_URL);

  expect(http.requests[1].timeoutMs).toBe(5_000);
});

it('sends no request for a refused URL', async () => {
  const { http, downloader } = createDownloader({});

  await downloader.downloadImage('http://printer.local/a.png');

  expect(http.requests).toEqual([]);
});

it('sends no request for a redirect to a refused URL', async () => {
  const { http, downloader } = createDownloader({ [FIRST_URL]: redirectTo('//192.0.2.1/a.png') });

  await downloader.downloadImage(FIRST_URL);

  expect(http.getRequestedUrls()).toEqual([FIRST_URL]);
});

it('stops after five redirects', async () => {
  const { http, downloader } = createDownloader({ [FIRST_URL]: redirectTo(FIRST_URL) });

  expect(await downloader.downloadImage(FIRST_URL)).toBeNull();
  expect(http.requests).toHaveLength(6);
});

it.each([
  ['an error status', { status: 404, body: PNG_BYTES }],
  ['content that is not an image', { body: new TextEncoder().encode('<html>Gone</html>') }],
])('rejects a response with %s', async (_fault, response) => {
  const { downloader } = createDownloader({ [FIRST_URL]: response });

  expect(await downloader.downloadImage(FIRST_URL)).toBeNull();
});

it('stops contacting a host after eight consecutive failures', async () => {
  const { http, downloader } = createDownloader({});

  for (let index = 0; index < 20; index++) {
    await downloader.downloadImage(`https://gone.example.com/${index}.png`);
  }

  expect(http.requests).toHaveLength(8);
});
