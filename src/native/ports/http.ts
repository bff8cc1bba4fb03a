import { fetch } from 'expo/fetch';

import { concatenateBytes } from '../../core/bytes';
import type { Http, HttpRequest, HttpResponse } from '../../core/ports/http';

async function readBody(
  stream: ReadableStream<Uint8Array>,
  maxResponseBytes: number,
): Promise<Uint8Array> {
  const reader = stream.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    byteCount += result.value.length;
    if (byteCount > maxResponseBytes) {
      throw new Error(`Response exceeds maxResponseBytes ${maxResponseBytes}`);
    }
    chunks.push(result.value);
  }
  return concatenateBytes(chunks);
}

async function fetchResponse(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse> {
  const response = await fetch(request.url, {
    method: request.method,
    // This header disables OkHttp's disk cache. modules/url-cache-opt-out does the same for iOS.
    headers: { ...request.headers, 'Cache-Control': 'no-store' },
    body: request.body,
    credentials: 'omit',
    redirect: 'manual',
    signal,
  });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers.entries()),
    body: response.body
      ? await readBody(response.body, request.maxResponseBytes)
      : new Uint8Array(),
  };
}

export const nativeHttp: Http = {
  async sendRequest(request) {
    // On Android, expo/fetch also serves file URLs.
    if (!/^https?:\/\//i.test(request.url)) {
      throw new Error('url must have the http or https scheme');
    }
    if (request.signal?.aborted) {
      throw new Error('signal was aborted before the request');
    }
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    // expo/fetch has no timeout of its own.
    const timer = setTimeout(abortRequest, request.timeoutMs);
    request.signal?.addEventListener('abort', abortRequest);
    try {
      return await fetchResponse(request, controller.signal);
    } catch (error) {
      // There is no backpressure, so an oversized download continues until it is aborted.
      abortRequest();
      throw error;
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', abortRequest);
    }
  },
};
