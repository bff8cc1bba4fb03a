import type { TlsFailureReason } from '../../core/ports/tls';

// Android reports the message of a Conscrypt or BoringSSL exception, which is never localized.
const ANDROID_CERTIFICATE_ERROR =
  /CertPathValidatorException|Trust anchor for|Chain validation failed|Unacceptable certificate|No subjectAltNames|CERTIFICATE_VERIFY_FAILED/;
const ANDROID_PROTOCOL_ERROR =
  /Unable to parse TLS packet header|WRONG_VERSION_NUMBER|UNSUPPORTED_PROTOCOL|Handshake failed|Failure in SSL library/;

// iOS reports localized text around the error domain and a Secure Transport code from -9800 down.
const IOS_SSL_DOMAIN = 'kCFStreamErrorDomainSSL';
const IOS_SSL_CODE = /9\D?(8\d\d)/;
const IOS_CERTIFICATE_CODES = new Set([
  -9807, // errSSLXCertChainInvalid
  -9808, // errSSLBadCert
  -9812, // errSSLUnknownRootCert
  -9813, // errSSLNoRootCert
  -9814, // errSSLCertExpired
  -9815, // errSSLCertNotYetValid
  -9843, // errSSLHostNameMismatch
]);

/** Classifies a failed connection by its message, because tcp-socket reports no error code. */
export function getTlsFailureReason(message: string): TlsFailureReason {
  if (message.includes(IOS_SSL_DOMAIN)) {
    const code = -9000 - Number(IOS_SSL_CODE.exec(message)?.[1]);
    return IOS_CERTIFICATE_CODES.has(code) ? 'untrustedCertificate' : 'notTls';
  }
  if (ANDROID_CERTIFICATE_ERROR.test(message)) {
    return 'untrustedCertificate';
  }
  return ANDROID_PROTOCOL_ERROR.test(message) ? 'notTls' : 'unreachable';
}
