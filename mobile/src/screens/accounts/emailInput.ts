import type { TextInputProps } from 'react-native';

export const emailInput = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
