import * as SecureStore from 'expo-secure-store';

// Background refreshes run while the phone is locked; a backup restored elsewhere must not sign in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options);

export const writeSecret = (key: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(key, value, options);

export const removeSecret = (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options);
