import AsyncStorage from '@react-native-async-storage/async-storage';
import { MODES, type Mode } from '@shared/domain/business';
import { readSecret, removeSecret, writeSecret } from './secret-store';

export interface SignIn {
  token: string;
  userId: string;
}

export const SIGN_IN_KEY = 'sign-in';
const MODE_KEY = 'mode';

export async function loadSignIn(): Promise<SignIn | null> {
  const stored = await readSecret(SIGN_IN_KEY);
  return stored ? (JSON.parse(stored) as SignIn) : null;
}

export const saveSignIn = (signIn: SignIn): Promise<void> => writeSecret(SIGN_IN_KEY, JSON.stringify(signIn));

export async function forgetSignIn(): Promise<void> {
  await Promise.all([removeSecret(SIGN_IN_KEY), AsyncStorage.removeItem(MODE_KEY)]);
}

export async function loadMode(): Promise<Mode | null> {
  const stored = await AsyncStorage.getItem(MODE_KEY);
  return MODES.find((mode) => mode === stored) ?? null;
}

export const saveMode = (mode: Mode): Promise<void> => AsyncStorage.setItem(MODE_KEY, mode);
