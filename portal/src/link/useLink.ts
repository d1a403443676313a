import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { requiredContext } from '../kit/requiredContext';
import { common } from '../locales/en/common';

export const [LinkProvider, useLink] = requiredContext<OpenedLink>('an opened link');

/** Whom the visitor knows the sender as. */
export const senderOf = (link: OpenedLink): string =>
  link.brand?.name || link.senderName || common.unnamedSender;
