/** Crashlytics has no web SDK. */
export function openCrashService(): null {
  return null;
}
