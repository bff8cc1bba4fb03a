import { LOOPBACK_HOST } from './loopback-server';

/** `trusted` is signed by the test CA for localhost and 127.0.0.1. Each other kind has one defect. */
export type CertificateKind = 'trusted' | 'wrongName' | 'untrusted' | 'expired';

interface KeyAndCertificate {
  key: string;
  cert: string;
}

type Selfsigned = typeof import('selfsigned');

const DNS_NAME = 2;
const IP_ADDRESS = 7;

let authority: Promise<KeyAndCertificate> | undefined;
const certificatesByKind = new Map<CertificateKind, Promise<KeyAndCertificate>>();

async function generateCertificate(
  commonName: string,
  options: Parameters<Selfsigned['generate']>[1],
): Promise<KeyAndCertificate> {
  // Loaded on first use, because tests that connect in process need no certificate.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { generate } = require('selfsigned') as Selfsigned;
  const result = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    // A wide validity period keeps certificates valid when a test replaces Date.
    notBeforeDate: new Date(Date.UTC(2020, 0)),
    notAfterDate: new Date(Date.UTC(2049, 0)),
    ...options,
  });
  return { key: result.private, cert: result.cert };
}

function getAuthority(): Promise<KeyAndCertificate> {
  authority ??= generateCertificate('IMAP test CA', {
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
  return authority;
}

async function generateServerCertificate(kind: CertificateKind): Promise<KeyAndCertificate> {
  const hostName = kind === 'wrongName' ? 'other.example.com' : 'localhost';
  const ip = kind === 'wrongName' ? '192.0.2.1' : LOOPBACK_HOST;
  return generateCertificate(hostName, {
    ...(kind !== 'untrusted' && { ca: await getAuthority() }),
    ...(kind === 'expired' && { notAfterDate: new Date(Date.UTC(2021, 0)) }),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: [
          { type: DNS_NAME, value: hostName },
          { type: IP_ADDRESS, ip },
        ],
      },
    ],
  });
}

/** The PEM certificate of the test CA, which all servers of one process share. */
export async function getCaCertificate(): Promise<string> {
  return (await getAuthority()).cert;
}

export function getCertificate(kind: CertificateKind): Promise<KeyAndCertificate> {
  const certificate = certificatesByKind.get(kind) ?? generateServerCertificate(kind);
  certificatesByKind.set(kind, certificate);
  return certificate;
}
