/** Mounted once while someone is signed in: the place for hooks that work with no screen of their own. */
export function BackgroundServices(): null {
  return null;
}
