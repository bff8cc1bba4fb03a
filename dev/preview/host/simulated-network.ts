import type { Ports } from '../../../src/core/ports/ports';
import type { Http, HttpResponse } from '../../../src/core/ports/http';
import { TlsConnectError, type Tls } from '../../../src/core/ports/tls';
import { createRemoteImage } from '../../sample-mail/remote-images';
import type { DeviceConditions } from '../protocol';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];
// RFC 2606 reserves these names, and sample mail uses no others.
const EXAMPLE_HOST_PATTERN = /(^|\.)example(\.(com|net|org))?$/;

type NetworkPorts = Pick<Ports, 'tls' | 'http' | 'network'>;

export interface NetworkPolicy {
  hasInternetAccess: boolean;
  /** Without internet access, the app reaches these loopback ports only. */
  allowedPorts: readonly number[];
  /** A TLS connection to one of these host names goes to that loopback port instead. */
  fakePortsByHost: ReadonlyMap<string, number>;
}

function getSampleImageResponse(url: string): HttpResponse {
  const body = createRemoteImage(url);
  return body
    ? { status: 200, headers: { 'content-type': 'image/png' }, body }
    : { status: 404, headers: {}, body: new Uint8Array(0) };
}

/** Wraps `ports` with the offline condition, the policy and sample mail's images. */
export function simulateNetwork(
  ports: NetworkPorts,
  conditions: DeviceConditions,
  { hasInternetAccess, allowedPorts, fakePortsByHost }: NetworkPolicy,
): NetworkPorts {
  function isReachable(host: string, port: number): boolean {
    if (conditions.isOffline) return false;
    return hasInternetAccess || (LOOPBACK_HOSTS.includes(host) && allowedPorts.includes(port));
  }

  const tls: Tls = {
    async connect(options, listener) {
      const fakePort = fakePortsByHost.get(options.host);
      const { host, port } = fakePort ? { host: '127.0.0.1', port: fakePort } : options;
      if (!isReachable(host, port)) {
        throw new TlsConnectError('unreachable', `The preview host blocks ${host}:${port}`);
      }
      const socket = await ports.tls.connect({ ...options, host, port }, listener);
      return {
        write(bytes) {
          if (conditions.isOffline) {
            socket.close();
            listener.onClose(new Error('The simulated device went offline'));
          } else {
            socket.write(bytes);
          }
        },
        close: () => socket.close(),
      };
    },
  };

  const http: Http = {
    async sendRequest(request) {
      const url = new URL(request.url);
      if (!conditions.isOffline && EXAMPLE_HOST_PATTERN.test(url.hostname)) {
        return getSampleImageResponse(request.url);
      }
      if (!isReachable(url.hostname, Number(url.port))) {
        throw new Error(`The preview host blocks ${url.host}`);
      }
      return await ports.http.sendRequest(request);
    },
  };

  return { tls, http, network: { isOnline: () => Promise.resolve(!conditions.isOffline) } };
}
