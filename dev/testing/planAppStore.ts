import { KeyObject, webcrypto, X509Certificate } from 'node:crypto';
import { DAY } from '@glassine/core/clock';
import {
  STORE_ISSUER_MARK,
  STORE_SIGNER_MARK,
} from '@glassine/server/adapters/stores/appleSignatures';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

export interface AppleSigner {
  root: X509Certificate;
  sign(payload: object): Promise<string>;
}

interface Holder {
  name: string;
  keys: webcrypto.CryptoKeyPair;
  base64: string;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const authority = new BasicConstraintsExtension(true);
const mark = (oid: string): Extension => new Extension(oid, false, new Uint8Array([5, 0]));

async function issue(name: string, extensions: Extension[], issuer?: Holder): Promise<Holder> {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(Date.now() - 365 * DAY),
    notAfter: new Date(Date.now() + 365 * DAY),
    publicKey: keys.publicKey as CryptoKey,
    signingKey: (issuer?.keys ?? keys).privateKey as CryptoKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { name, keys, base64: certificate.toString('base64') };
}

/** Signs as the App Store does, under a three-certificate chain made on the spot. */
export async function createAppleSigner({ isStore = true } = {}): Promise<AppleSigner> {
  const root = await issue('Test Root', [authority]);
  const issuer = await issue('Test Issuer', [authority, mark(STORE_ISSUER_MARK)], root);
  const signer = await issue('Test Signer', isStore ? [mark(STORE_SIGNER_MARK)] : [], issuer);
  return {
    root: new X509Certificate(Buffer.from(root.base64, 'base64')),
    sign: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c: [signer.base64, issuer.base64, root.base64] })
        .sign(KeyObject.from(signer.keys.privateKey)),
  };
}
