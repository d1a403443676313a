import type { Account } from '../accounts/account';
import { submitCountersignature } from '../api/contracts/signatures';
import { getSavedSignature, setSavedSignature } from '../api/contracts/templates';
import { unknownFieldsOfStored } from '../crypto/unknownFields';
import type { Hand } from './handwriting/hand';
import { readSigned } from './formats/evidence';
import type { Signed } from './formats/placedAnswers';
import { decodeTerms, type Terms } from './formats/terms';
import { sealedHand } from './formats/sealed';
import { sealSubmission, type Filled } from './formats/submission';
import { loadEvidence, loadShareKey, type SignatureRequest } from './requests';

export async function loadHand({ api, primitives, keys, userId }: Account): Promise<Hand | null> {
  const { handEnc } = await api.call(getSavedSignature);
  return handEnc ? sealedHand.open(primitives, keys.personalKey, userId, handEnc) : null;
}

export async function saveHand(account: Account, hand: Hand): Promise<void> {
  const { api, primitives, keys, userId } = account;
  const kept = { ...(await unknownFieldsOfStored(loadHand(account))), ...hand };
  const handEnc = await sealedHand.seal(primitives, keys.personalKey, userId, kept);
  await api.call(setSavedSignature, { body: { handEnc } });
}

export interface AnswersSoFar {
  terms: Terms;
  signed: Signed[];
}

export async function loadAnswersSoFar(
  account: Account,
  request: SignatureRequest,
): Promise<AnswersSoFar> {
  const evidence = await loadEvidence(account, request);
  return { terms: decodeTerms(evidence.terms), signed: readSigned(evidence) };
}

export async function countersign(
  account: Account,
  request: SignatureRequest,
  filled: Filled,
  seatsSeen?: number[],
): Promise<void> {
  const key = await loadShareKey(account, request);
  const body = await sealSubmission(account.primitives, { ...request, key }, filled, seatsSeen);
  await account.api.call(submitCountersignature, { params: { id: request.id }, body });
}
