import type { OpenedLink } from '@glassine/core/visitors/openLink';
import type { LinkAccess } from '@glassine/core/visitors/sharedItems';
import { useState } from 'preact/hooks';
import { requiredContext } from '../kit/requiredContext';
import { common } from '#words/common';

export const [LinkProvider, useLink] = requiredContext<OpenedLink>('an opened link');

/** Stays the same as the link changes, for work that a change must not start afresh. */
export const useLinkAccess = (): LinkAccess => useState(useLink())[0];

/** Whom the visitor knows the sender as. */
export const senderOf = (link: OpenedLink): string =>
  link.brand?.name || link.senderName || common.unnamedSender;
