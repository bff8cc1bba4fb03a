import { detectImageType } from '../../html/image-type';
import type { Ports } from '../../ports/ports';
import type { HttpResponse } from '../../ports/http';
import { toRequestUrl } from './request-url';

const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
/** Covers an image's redirects too. */
const IMAGE_TIMEOUT_MS = 15_000;
const MAX_REDIRECT_COUNT = 5;
/** Old mail refers to hosts that no longer answer, and each request to one can take the timeout. */
const MAX_CONSECUTIVE_HOST_FAILURE_COUNT = 8;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Downloads images for one run or retry, and repeats no request that failed. */
export class ImageDownloader {
  private readonly failedUrls = new Set<string>();
  private readonly failureCountsByHost = new Map<string, number>();

  constructor(
    private readonly ports: Ports,
    private readonly signal?: AbortSignal,
  ) {}

  /** Resolves to null if `url` is refused, fails, exceeds a limit or is not an image. */
  async downloadImage(url: string): Promise<Uint8Array | null> {
    if (this.failedUrls.has(url)) return null;
    const response = await this.followRedirects(url);
    if (response?.status === 200 && detectImageType(response.body) !== null) return response.body;
    this.failedUrls.add(url);
    return null;
  }

  private async followRedirects(firstUrl: string): Promise<HttpResponse | null> {
    const deadline = this.ports.clock.getTime() + IMAGE_TIMEOUT_MS;
    let url = toRequestUrl(firstUrl);
    for (let redirectCount = 0; url && redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      const response = await this.sendRequest(url, deadline - this.ports.clock.getTime());
      const location = response?.headers.location;
      if (!location || !REDIRECT_STATUSES.includes(response.status)) return response;
      url = toRequestUrl(location, url.href);
    }
    return null;
  }

  private async sendRequest({ href, host }: URL, timeoutMs: number): Promise<HttpResponse | null> {
    const getFailureCount = () => this.failureCountsByHost.get(host) ?? 0;
    if (timeoutMs <= 0 || getFailureCount() >= MAX_CONSECUTIVE_HOST_FAILURE_COUNT) return null;
    try {
      const response = await this.ports.http.sendRequest({
        url: href,
        method: 'GET',
        headers: { Accept: 'image/png,image/jpeg,image/gif,image/webp' },
        maxResponseBytes: MAX_IMAGE_BYTES,
        timeoutMs,
        signal: this.signal,
      });
      this.failureCountsByHost.delete(host);
      return response;
    } catch {
      this.failureCountsByHost.set(host, getFailureCount() + 1);
      return null;
    }
  }
}
