// A closed page runs nothing.

export function defineBackgroundSync(_work: () => Promise<unknown>): void {}

export async function scheduleBackgroundSync(): Promise<void> {}
