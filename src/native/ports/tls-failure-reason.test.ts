import { getTlsFailureReason } from './tls-failure-reason';

it.each([
  ['Chain validation failed', 'untrustedCertificate'],
  ['Unacceptable certificate: CN=Example CA', 'untrustedCertificate'],
  ['Impossible de terminer. (kCFStreamErrorDomainSSL erreur −9 814.)', 'untrustedCertificate'],
  ['error:100000f7:SSL routines:OPENSSL_internal:WRONG_VERSION_NUMBER', 'notTls'],
  ['The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9800.)', 'notTls'],
  ['Unable to resolve host "certificate.example.com"', 'unreachable'],
  ['failed to connect to imap.example.com (port 9807) after 30000ms', 'unreachable'],
  ['Attempt to connect to host timed out', 'unreachable'],
])('classifies %j as %s', (message, expected) => {
  expect(getTlsFailureReason(message)).toBe(expected);
});
