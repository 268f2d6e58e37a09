import { X509Certificate } from 'node:crypto';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import type { z } from 'zod';
import { invalidReceipt } from './store';

// Apple's root signs other certificates too. Only the App Store's carry these two extensions,
// here as DER: 1.2.840.113635.100.6.11.1 on the signer and 1.2.840.113635.100.6.2.1 on its issuer.
const SIGNER_MARK = Buffer.from('060a2a864886f76364060b01', 'hex');
const ISSUER_MARK = Buffer.from('060a2a864886f76364060201', 'hex');

const signs = (issuer: X509Certificate, subject: X509Certificate) =>
  issuer.ca && subject.checkIssued(issuer) && subject.verify(issuer.publicKey);

const validAt = (time: number) => (certificate: X509Certificate) =>
  Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);

async function trustedPayload(jws: string, root: X509Certificate): Promise<unknown> {
  // The chain's own copy of the root proves nothing, and is not read.
  const [signer, issuer] = (decodeProtectedHeader(jws).x5c ?? [])
    .slice(0, 2)
    .map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  if (!signer?.raw.includes(SIGNER_MARK) || !issuer?.raw.includes(ISSUER_MARK)) return undefined;
  if (!signs(root, issuer) || !signs(issuer, signer)) return undefined;
  const { payload } = await jwtVerify(jws, signer.publicKey, { algorithms: ['ES256'] });
  return [signer, issuer, root].every(validAt(Number(payload.signedDate))) ? payload : undefined;
}

/** Reads data that the App Store signed, trusting only a chain to the given root. */
export async function readAppleSigned<Payload>(
  jws: string,
  root: X509Certificate,
  schema: z.ZodType<Payload>,
): Promise<Payload> {
  const payload = await trustedPayload(jws, root).catch(() => undefined);
  if (!payload) throw invalidReceipt('the App Store did not sign it');
  const parsed = schema.safeParse(payload);
  if (!parsed.success) throw invalidReceipt('it is not a subscription');
  return parsed.data;
}
