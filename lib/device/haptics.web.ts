const still = (): void => {};

export const haptics = { tap: still, success: still, error: still };
