import type { Guard } from '@glassine/core/accounts/keyStore';
import type { IconName } from '../../../components/Icon';

export const GUARD_ICONS: Record<Guard, IconName> = {
  faceId: 'scan-outline',
  touchId: 'finger-print-outline',
  biometrics: 'finger-print-outline',
  passcode: 'keypad-outline',
  passkey: 'finger-print-outline',
  trusted: 'laptop-outline',
  undecided: 'laptop-outline',
  phrase: 'document-text-outline',
};
