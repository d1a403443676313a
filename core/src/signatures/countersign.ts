import type { Account } from '../accounts/account';
import {
  getSavedSignature,
  setSavedSignature,
  submitCountersignature,
} from '../api/contracts/signatures';
import { unknownFieldsOfStored } from '../crypto/unknownFields';
import type { Hand } from './handwriting/hand';
import { sealedHand } from './formats/sealed';
import { sealSubmission, type Filled } from './formats/submission';
import { loadShareKey, type SignatureRequest } from './requests';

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

export async function countersign(
  account: Account,
  request: SignatureRequest,
  filled: Filled,
): Promise<void> {
  const key = await loadShareKey(account, request);
  const body = await sealSubmission(account.primitives, { ...request, key }, filled);
  await account.api.call(submitCountersignature, { params: { id: request.id }, body });
}
