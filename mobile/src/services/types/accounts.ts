import type { KeyStore } from '@glassine/core/accounts/keyStore';
import type { Transport } from '@glassine/core/api/transport/client';
import type { Bytes } from '@glassine/core/bytes';
import type { Primitives } from '@glassine/core/crypto/primitives';
import type { ComponentType, PropsWithChildren } from 'react';

export type KitOutlet = 'save' | 'share' | 'print';

export interface IdentityProof {
  idToken: string;
  /** Shows the server that this device began the sign-in. */
  verifier: string;
}

/** A browser has not promised to keep what the app stores, and the key is part of that. */
export interface KeyRisk {
  erasedWhen: 'unused' | 'spaceIsShort';
  /** An installed app keeps its key. Chromium installs from a button, and Safari from its menus. */
  install: (() => Promise<void>) | 'homeScreen' | 'dock' | null;
}

export interface AppleButtonProps {
  disabled: boolean;
  onPress(): void;
}

export interface AccountsServices {
  primitives: Primitives;
  transport: Transport;
  keyStore: KeyStore;
  /** Gives null if the browser agrees. Null itself on a phone, whose keychain needs no asking. */
  askToKeepKey: (() => Promise<KeyRisk | null>) | null;
  /** How this device is listed among the signed-in ones. */
  deviceName: string;
  /** Shows Apple's or Google's sign-in page. Null when the person backs out. */
  promptIdentity(startUrl: string): Promise<IdentityProof | null>;
  /** The system's own button, which App Review asks for. Only iOS has one. */
  AppleButton: ComponentType<AppleButtonProps> | null;
  kitOutlets: Partial<Record<KitOutlet, (fileName: string, pdf: Bytes) => Promise<void>>>;
  /** Each returns the function that undoes it. A browser can do neither. */
  blockScreenshots(): () => void;
  hideInAppSwitcher(): () => void;
  /** Draws above everything, open sheets included, and keeps touch and focus from what is below. */
  Cover: ComponentType<PropsWithChildren>;
  /** An entry point's own addition under the sign-in buttons. */
  WelcomeAccessory: ComponentType | null;
}
