import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import * as z from 'zod';
import { unverified } from './store';

// Apple's root also stands behind every developer's certificate. These marks single out its own.
export const STORE_SIGNER_MARK = '1.2.840.113635.100.6.11.1';
export const STORE_ISSUER_MARK = '1.2.840.113635.100.6.2.1';

const dated = z.looseObject({ signedDate: z.number() });

const isMarked = (certificate: X509Certificate, mark: string): boolean =>
  new ParsedCertificate(certificate.toString()).getExtension(mark) !== null;

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }: X509Certificate, time: number): boolean =>
  Date.parse(validFrom) <= time && time <= Date.parse(validTo);

async function verify(jws: string, root: X509Certificate): Promise<unknown> {
  const { x5c = [] } = decodeProtectedHeader(jws);
  const [signer, issuer] = x5c
    .slice(0, 2)
    .map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  if (!signer || !issuer || !isIssuedBy(issuer, root) || !isIssuedBy(signer, issuer)) return null;
  if (!isMarked(signer, STORE_SIGNER_MARK) || !isMarked(issuer, STORE_ISSUER_MARK)) return null;

  const { payload } = await compactVerify(jws, signer.publicKey, { algorithms: ['ES256'] });
  const content = dated.parse(JSON.parse(Buffer.from(payload).toString()));
  return [signer, issuer, root].every((link) => isValidAt(link, content.signedDate))
    ? content
    : null;
}

/** Reads what the App Store signed, trusting only the root that the operator supplied. */
export async function readSigned<Content>(
  jws: string,
  root: X509Certificate,
  schema: z.ZodType<Content>,
): Promise<Content> {
  const parsed = schema.safeParse(await verify(jws, root).catch(() => null));
  if (!parsed.success) throw unverified();
  return parsed.data;
}
