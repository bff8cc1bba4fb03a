import http from 'node:http';
import https from 'node:https';

import { concatenateBytes } from '../../src/core/bytes';
import type { Http, HttpRequest } from '../../src/core/ports/http';

function startRequest(request: HttpRequest): Promise<http.IncomingMessage> {
  const { url, method, headers, body, timeoutMs, signal } = request;
  return new Promise((resolve, reject) => {
    // Node's fetch needs WebAssembly, which `node --jitless` disables.
    const client = url.startsWith('https:') ? https : http;
    const clientRequest = client.request(url, { method, headers, signal, agent: false }, resolve);
    const timer = setTimeout(() => {
      clientRequest.destroy(new Error(`Request exceeded timeoutMs ${timeoutMs}`));
    }, timeoutMs);
    clientRequest.on('close', () => {
      clearTimeout(timer);
    });
    clientRequest.on('error', reject).end(body);
  });
}

export const nodeHttp: Http = {
  async sendRequest(request) {
    const response = await startRequest(request);
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of response as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > request.maxResponseBytes) {
        throw new Error(`Response exceeds maxResponseBytes ${request.maxResponseBytes}`);
      }
      chunks.push(chunk);
    }
    return {
      status: response.statusCode ?? 0,
      headers: Object.fromEntries(
        Object.entries(response.headers).map(([name, value]) => [name, String(value)]),
      ),
      body: concatenateBytes(chunks),
    };
  },
};
