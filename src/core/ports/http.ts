export interface HttpRequest {
  /** Must have the http or https scheme. */
  url: string;
  method: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
  /** The request rejects as soon as the response body exceeds this size. */
  maxResponseBytes: number;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Keyed by lower-case header name. */
  headers: Record<string, string>;
  body: Uint8Array;
}

export interface Http {
  /** Sends no cookies, uses no cache and returns a redirect instead of following it. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
