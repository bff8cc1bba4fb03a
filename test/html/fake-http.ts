import type { HttpRequest, HttpResponse } from '../../src/core/ports/http';

type FakeResponse =
  Uint8Array | Partial<HttpResponse> | ((request: HttpRequest) => Promise<Partial<HttpResponse>>);

/** An Http port that opens no connection. A URL that `responses` lacks fails like a network error. */
export function createFakeHttp(responses: Record<string, FakeResponse> = {}) {
  const requests: HttpRequest[] = [];
  return {
    responses,
    requests,
    getRequestedUrls: () => requests.map((request) => request.url),
    async sendRequest(request: HttpRequest): Promise<HttpResponse> {
      requests.push(request);
      const entry = responses[request.url];
      if (!entry) throw new Error(`No fake response for url ${request.url}`);
      const response = typeof entry === 'function' ? await entry(request) : entry;
      const fields = response instanceof Uint8Array ? { body: response } : response;
      return { status: 200, headers: {}, body: new Uint8Array(), ...fields };
    },
  };
}
