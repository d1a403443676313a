import { createHash } from 'node:crypto';
import { cancelStartOver, requestStartOver } from '@glassine/core/api/contracts/accounts';
import type { PushMessage } from '@glassine/core/api/contracts/notifications';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import { buildSignedCopy } from '@glassine/core/signatures/signerVisit';
import { signInLocked } from './accounts';
import { arriveAs } from './activity';
import { publishShoot } from './activityShoot';
import { serveToJest } from './serveToJest';
import { requestOf, requestSignatures, signAs } from './signatures';
import { agreementFields } from './signaturesDocuments';

const hashOf = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');

await serveToJest(async (server) => {
  const { open: studio, owner, url, photos } = await publishShoot(server);
  const contract = await requestSignatures(studio, { fields: agreementFields() });

  async function lastPush(): Promise<PushMessage | null> {
    await server.jobsDone();
    return server.push.sent.at(-1) ?? null;
  }

  const reports: Record<string, () => Promise<unknown>> = {
    async heartPush() {
      await (await arriveAs(server, url, 'Ana')).heart(String(photos[0]));
      return lastPush();
    },
    async warningPush() {
      await (await signInLocked(server, owner.email)).api.call(requestStartOver);
      await owner.api.call(cancelStartOver);
      return lastPush();
    },
    /** Signs, and builds the copy that the signer's browser downloads. */
    async signersPdf() {
      return hashOf(await buildSignedCopy(await signAs(server, contract, 'Łucja Müller')));
    },
    async storedPdf() {
      const request = await requestOf(studio, contract);
      return request.signedFileId && hashOf(await readSignedPdf(owner, request));
    },
  };
  return { account: owner, link: url, report: async (about) => reports[about]?.() };
});
