import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { DAY } from '@recovery/core';
import { SignJWT } from 'jose';

const curve = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const YEAR = 365 * DAY;

async function issue(name, issuer, { ca, mark, notAfter = Date.now() + YEAR }) {
  const keys = await crypto.subtle.generateKey(curve, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(Date.now() - YEAR),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: curve,
    extensions: [
      new BasicConstraintsExtension(ca, undefined, true),
      ...(mark ? [new Extension(mark, false, new Uint8Array([5, 0]))] : []),
    ],
  });
  return { keys, certificate };
}

/** A certificate authority shaped like Apple's. */
export async function newAuthority() {
  const root = await issue('Root', undefined, { ca: true });
  return {
    rootDer: Buffer.from(root.certificate.rawData),
    /** Gives a function that signs payloads, under a chain with these departures from Apple's. */
    async signer(departures = {}) {
      const issuer = await issue('Issuer', root, {
        ca: true,
        mark: '1.2.840.113635.100.6.2.1',
        ...departures.issuer,
      });
      const signer = await issue('Signer', issuer, {
        ca: false,
        mark: '1.2.840.113635.100.6.11.1',
        ...departures.signer,
      });
      const x5c = [signer, issuer, root].map(({ certificate }) => certificate.toString('base64'));
      return (payload) =>
        new SignJWT({ signedDate: Date.now(), ...payload })
          .setProtectedHeader({ alg: 'ES256', x5c })
          .sign(signer.keys.privateKey);
    },
  };
}
