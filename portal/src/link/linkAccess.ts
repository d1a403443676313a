import type { KeyedAddress } from '@glassine/core/visitors/bearer';
import type { EarlyReplies } from '../platform/earlyReplies';

/** What the head start leaves for the page. */
export interface LinkAccess {
  address: KeyedAddress;
  bearer: string;
}

declare global {
  interface Window {
    /** Empty when the address is no link that this browser could open. */
    linkAccess: Promise<LinkAccess | undefined>;
    earlyReplies?: EarlyReplies;
  }
}
