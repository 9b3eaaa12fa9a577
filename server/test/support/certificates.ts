import { generate } from 'selfsigned';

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
