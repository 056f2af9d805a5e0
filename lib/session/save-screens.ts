/** A phone has every screen in its bundle. */
export async function saveScreens(): Promise<void> {}
