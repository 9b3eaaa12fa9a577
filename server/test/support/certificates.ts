import tls, { type ConnectionOptions } from 'node:tls';
import { generate } from 'selfsigned';
import { onTestFinished, vi } from 'vitest';

/** Returns a key and a certificate for 127.0.0.1, issued by a new private authority. */
export async function createPrivateCertificate() {
  const keyOptions = { keyType: 'ec', algorithm: 'sha256' } as const;
  const authority = await generate([{ name: 'commonName', value: 'Test Authority' }], {
    ...keyOptions,
    extensions: [{ name: 'basicConstraints', cA: true }],
  });
  const leaf = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    ...keyOptions,
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    ca: { key: authority.private, cert: authority.cert },
  });
  return { key: leaf.private, cert: leaf.cert, authorityCert: authority.cert };
}

/** Returns a key and a certificate whose authority this process trusts until the current test finishes. */
export async function createTrustedCertificate() {
  const { key, cert, authorityCert } = await createPrivateCertificate();
  const { connect } = tls;
  const connectTrusting = (options: ConnectionOptions, listener: () => void) =>
    connect({ ...options, ca: authorityCert }, listener);
  const spy = vi.spyOn(tls, 'connect').mockImplementation(connectTrusting as typeof connect);
  onTestFinished(() => spy.mockRestore());
  return { key, cert };
}
