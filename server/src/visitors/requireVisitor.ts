import { notFound } from '@glassine/core/api/errors';
import type { TargetType } from '@glassine/core/crypto/shareKeys';
import type { LinkRights } from '@glassine/core/rules/linkRights';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import {
  admits,
  requireHolderAtGates,
  requirePasscode,
  type Gates,
  type LinkHolder,
  type Visitor,
} from './linkHolder';
import { refusal } from './refusals';

/** A visitor who has passed every gate of a link. */
export interface Visit {
  linkId: string;
  shareId: string;
  workspaceId: string;
  targetType: TargetType;
  targetId: string;
  rights: LinkRights;
  isPreview: boolean;
  visitor: Visitor;
}

export function passGates(holder: LinkHolder<Gates>): Visit {
  const { link, visitor } = holder;
  requirePasscode(holder);
  if (!admits(link, visitor?.email)) {
    throw refusal(link.targetType === 'signature' ? 'signer_needed' : 'email_needed');
  }
  if (!visitor) throw refusal('visit_needed');
  const { id, shareId, workspaceId, targetType, targetId, rights, isPreview } = link;
  return {
    linkId: id,
    shareId,
    workspaceId,
    targetType,
    targetId,
    rights,
    isPreview,
    visitor,
  };
}

/** The first line of a link's use case: revocation, expiry, passcode and recipients, as of now. */
export async function requireVisitor(
  ctx: Context,
  request: FastifyRequest,
  targetType?: TargetType,
): Promise<Visit> {
  const visit = passGates(await requireHolderAtGates(ctx, request));
  if (targetType && visit.targetType !== targetType) throw notFound(targetType);
  return visit;
}
