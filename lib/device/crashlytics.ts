import Constants from 'expo-constants';

export interface CrashService {
  recordError: (error: Error) => void;
  setUserId: (userId: string) => Promise<unknown>;
}

/** Null in a build without Firebase's config files, where the native modules are not linked either. */
export function openCrashService(): CrashService | null {
  if (!Constants.expoConfig?.extra?.crashlytics) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it must load before the first error, and only if linked
  const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  return {
    recordError: (error) => firebase.recordError(crashlytics, error),
    setUserId: (userId) => firebase.setUserId(crashlytics, userId),
  };
}
