/** Stands in for expo-secure-store, with its rule for key names. */
export const secrets = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = async (key) => secrets.get(checked(key)) ?? null;
export const setItemAsync = async (key, value) => void secrets.set(checked(key), value);
export const deleteItemAsync = async (key) => void secrets.delete(checked(key));
