const entries = new Map<string, string>();

function reach() {
  if (keychain.isPhoneLocked) throw new Error('User interaction is not allowed.');
  return entries;
}

/** The native half of expo-secure-store, for entries that need an unlocked phone. */
export const keychain = {
  isPhoneLocked: false,
  getValueWithKeyAsync: async (key: string) => reach().get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => void reach().set(key, value),
  deleteValueWithKeyAsync: async (key: string) => void entries.delete(key),
};
